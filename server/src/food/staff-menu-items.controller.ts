import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { idSchema } from '../common/schemas.js';
import type { StaffList } from '../common/staff-list.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { User } from '../users/users.table.js';
import {
  type AvailabilityInput,
  availabilityInputSchema,
  type MenuItemInput,
  menuItemInputSchema,
  type MenuItemQuery,
  menuItemQuerySchema,
  staffMenuItemListSchema,
  staffMenuItemSchema,
} from './menu-items.dto.js';
import { MenuItemsService } from './menu-items.service.js';
import type { MenuItem } from './stands.table.js';

@Controller('staff/menu-items')
export class StaffMenuItemsController {
  constructor(private readonly menuItems: MenuItemsService) {}

  @Get()
  @Access('concessions')
  @RespondsWith(staffMenuItemListSchema)
  listItems(
    @CurrentUser() user: User,
    @Query({ schema: menuItemQuerySchema }) query: MenuItemQuery,
  ): Promise<StaffList<MenuItem>> {
    return this.menuItems.listItems(user, query);
  }

  @Get(':id')
  @Access('concessions')
  @RespondsWith(staffMenuItemSchema)
  getItem(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) itemId: string,
  ): Promise<MenuItem> {
    return this.menuItems.getItem(user, itemId);
  }

  @Post()
  @Access('concessions')
  @RespondsWith(staffMenuItemSchema, 201)
  createItem(
    @CurrentUser() user: User,
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: menuItemInputSchema }) body: MenuItemInput,
  ): Promise<MenuItem> {
    return this.menuItems.createItem(user, idempotencyKey, body);
  }

  @Put(':id')
  @Access('concessions')
  @RespondsWith(staffMenuItemSchema)
  updateItem(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) itemId: string,
    @Body({ schema: menuItemInputSchema }) body: MenuItemInput,
  ): Promise<MenuItem> {
    return this.menuItems.updateItem(user, itemId, body);
  }

  @Post(':id/set-availability')
  @Access('concessions')
  @RespondsWith(staffMenuItemSchema)
  setAvailability(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) itemId: string,
    @Body({ schema: availabilityInputSchema }) body: AvailabilityInput,
  ): Promise<MenuItem> {
    return this.menuItems.setAvailability(user, itemId, body);
  }

  @Delete(':id')
  @Access('concessions')
  @HttpCode(204)
  deleteItem(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) itemId: string,
  ): Promise<void> {
    return this.menuItems.deleteItem(user, itemId);
  }
}
