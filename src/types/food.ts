import type { Schemas } from './api';

export type Stand = Schemas['Stand'];
export type StandList = Schemas['StandList'];
export type Menu = Schemas['Menu'];
export type MenuItem = Schemas['MenuItem'];
export type Allergen = Schemas['Allergen'];
export type FoodCheckout = Schemas['FoodCheckout'];
export type FoodCheckoutRequest = Schemas['FoodCheckoutRequest'];
export type FoodOrder = Schemas['FoodOrder'];
export type FoodOrderList = Schemas['FoodOrderList'];
