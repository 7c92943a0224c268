import type { ReactElement } from 'react';
import {
  BooleanInput,
  CheckboxGroupInput,
  maxLength,
  minValue,
  NumberInput,
  required,
  TextInput,
} from 'react-admin';
import type { Schemas } from '../api/types';
import { useStaffMember } from '../auth/useStaffMember';
import { MediaInput } from '../components/MediaInput';
import { MoneyInput } from '../components/MoneyInput';
import { OptionalTextInput } from '../components/OptionalTextInput';
import { InputRow, ResourceCreate, ResourceEdit, ResourceForm } from '../components/ResourceForm';
import { StandInput } from './StandInput';

const ALLERGEN_LABELS: Record<Schemas['Allergen'], string> = {
  egg: 'Egg',
  fish: 'Fish',
  milk: 'Milk',
  peanut: 'Peanuts',
  sesame: 'Sesame',
  shellfish: 'Shellfish',
  soy: 'Soy',
  tree_nut: 'Tree nuts',
  wheat: 'Wheat',
};

const ALLERGEN_CHOICES = Object.entries(ALLERGEN_LABELS).map(([id, name]) => ({ id, name }));

export function MenuItemCreate(): ReactElement {
  const { staffStandPoiId } = useStaffMember();
  const defaults = {
    standPoiId: staffStandPoiId,
    available: true,
    ageRestricted: false,
    allergens: [],
    sortOrder: 100,
  };
  return (
    <ResourceCreate title="Add menu item" record={defaults}>
      <MenuItemForm />
    </ResourceCreate>
  );
}

export function MenuItemEdit(): ReactElement {
  return (
    <ResourceEdit>
      <MenuItemForm />
    </ResourceEdit>
  );
}

function MenuItemForm(): ReactElement {
  return (
    <ResourceForm deleteWarning="It leaves the menu and every cart. Orders already placed keep it.">
      <InputRow>
        <TextInput source="name" validate={[required(), maxLength(80)]} />
        <MoneyInput
          source="priceCents"
          label="Price before tax"
          validate={[required(), minValue(1, 'Must be at least $0.01')]}
        />
      </InputRow>
      <OptionalTextInput source="description" validate={maxLength(200)} />
      <InputRow>
        <StandInput source="standPoiId" label="Stand" validate={required()} />
        <TextInput
          source="category"
          validate={[required(), maxLength(40)]}
          helperText="A menu heading, such as Drinks"
        />
        <NumberInput
          source="sortOrder"
          label="Position"
          validate={[required(), minValue(0)]}
          helperText="Lower numbers come first"
        />
      </InputRow>
      <MediaInput source="imageId" label="Picture" />
      <CheckboxGroupInput source="allergens" label="Contains" choices={ALLERGEN_CHOICES} />
      <InputRow>
        <BooleanInput source="available" label="On sale" />
        <BooleanInput source="ageRestricted" label="Age-restricted: check ID at pickup" />
      </InputRow>
    </ResourceForm>
  );
}
