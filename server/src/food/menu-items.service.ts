import { Injectable } from '@nestjs/common';
import type { StaffList } from '../common/staff-list.js';
import { Database } from '../database/database.js';
import { InvalidRequestProblem, NotFoundProblem } from '../http/problem.js';
import { MediaService } from '../media/media.service.js';
import type { User } from '../users/users.table.js';
import type { AvailabilityInput, MenuItemInput, MenuItemQuery } from './menu-items.dto.js';
import { MenuItemsRepository } from './menu-items.repository.js';
import { assertStandAccess, getStandFilter } from './stand-access.js';
import { StandsRepository } from './stands.repository.js';
import type { MenuItem } from './stands.table.js';

@Injectable()
export class MenuItemsService {
  constructor(
    private readonly database: Database,
    private readonly menuItems: MenuItemsRepository,
    private readonly stands: StandsRepository,
    private readonly media: MediaService,
  ) {}

  listItems(staffMember: User, query: MenuItemQuery): Promise<StaffList<MenuItem>> {
    const standPoiId = getStandFilter(staffMember, query.standPoiId);
    return this.menuItems.findItemPage(this.database, { ...query, standPoiId });
  }

  async getItem(staffMember: User, itemId: string): Promise<MenuItem> {
    const item = await this.menuItems.findItem(this.database, itemId);
    if (!item) throw new NotFoundProblem('Menu item');
    assertStandAccess(staffMember, item.standPoiId);
    return item;
  }

  async createItem(
    staffMember: User,
    idempotencyKey: string,
    input: MenuItemInput,
  ): Promise<MenuItem> {
    await this.validateReferences(staffMember, input);
    return this.menuItems.insertItem(this.database, { ...input, idempotencyKey });
  }

  async updateItem(staffMember: User, itemId: string, input: MenuItemInput): Promise<MenuItem> {
    await this.getItem(staffMember, itemId);
    await this.validateReferences(staffMember, input);
    return this.menuItems.updateItem(this.database, itemId, input);
  }

  async setAvailability(
    staffMember: User,
    itemId: string,
    input: AvailabilityInput,
  ): Promise<MenuItem> {
    await this.getItem(staffMember, itemId);
    return this.menuItems.updateItem(this.database, itemId, input);
  }

  async deleteItem(staffMember: User, itemId: string): Promise<void> {
    await this.getItem(staffMember, itemId);
    await this.menuItems.deleteItem(this.database, itemId);
  }

  private async validateReferences(
    staffMember: User,
    { standPoiId, imageId }: MenuItemInput,
  ): Promise<void> {
    if (!(await this.stands.findStand(this.database, standPoiId))) {
      throw new InvalidRequestProblem(`standPoiId: no concession POI has the id ${standPoiId}`);
    }
    assertStandAccess(staffMember, standPoiId);
    await this.media.assertMediaKind('imageId', imageId, 'image');
  }
}
