import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { FoodFulfilment } from './food-fulfilment.js';
import { KitchenService } from './kitchen.service.js';
import { MenuItemsRepository } from './menu-items.repository.js';
import { MenuItemsService } from './menu-items.service.js';
import { OrdersController } from './orders.controller.js';
import { OrdersRepository } from './orders.repository.js';
import { OrdersService } from './orders.service.js';
import { StaffMenuItemsController } from './staff-menu-items.controller.js';
import { StaffOrdersController } from './staff-orders.controller.js';
import { StaffStandsController } from './staff-stands.controller.js';
import { StandsController } from './stands.controller.js';
import { StandsRepository } from './stands.repository.js';
import { StandsService } from './stands.service.js';

const CHECKOUT_PROVIDERS = [
  FoodFulfilment,
  KitchenService,
  MenuItemsRepository,
  OrdersRepository,
  OrdersService,
  StandsRepository,
];

@Module({
  imports: [MediaModule, NotificationsModule],
  controllers: [
    OrdersController,
    StaffMenuItemsController,
    StaffOrdersController,
    StaffStandsController,
    StandsController,
  ],
  providers: [...CHECKOUT_PROVIDERS, MenuItemsService, StandsService],
  exports: CHECKOUT_PROVIDERS,
})
export class FoodModule {}
