import { Injectable } from '@nestjs/common';
import { getPageOffset, type StaffList, type StaffListQuery } from '../common/staff-list.js';
import { Database } from '../database/database.js';
import { NotFoundProblem } from '../http/problem.js';
import { getMediaPath } from '../media/media-path.js';
import type { User } from '../users/users.table.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import { MenuItemsRepository } from './menu-items.repository.js';
import { assertStandAccess, getAssignedStandId } from './stand-access.js';
import type { MenuResponse, StandInput, StandListResponse, StandResponse } from './stands.dto.js';
import { type Stand, StandsRepository } from './stands.repository.js';

@Injectable()
export class StandsService {
  constructor(
    private readonly database: Database,
    private readonly stands: StandsRepository,
    private readonly menuItems: MenuItemsRepository,
    private readonly venueSettings: VenueSettingsService,
  ) {}

  async listStands(): Promise<StandListResponse> {
    const stands = await this.stands.findStandsWithMenu(this.database);
    return { items: stands.map(toStandResponse) };
  }

  async getMenu(standPoiId: string): Promise<MenuResponse> {
    const { taxRateBasisPoints, alcoholMinimumAge } = await this.venueSettings.readSettings(
      this.database,
    );
    const stand = await this.getStand(standPoiId);
    const menuItems = await this.menuItems.findStandItems(this.database, standPoiId);
    const items = menuItems.map((item) => ({ ...item, imageUrl: getMediaPath(item.imageId) }));
    return { stand, items, taxRateBasisPoints, alcoholMinimumAge };
  }

  async listStaffStands(
    staffMember: User,
    query: StaffListQuery,
  ): Promise<StaffList<StandResponse>> {
    const assignedStandId = getAssignedStandId(staffMember);
    const search = query.search?.toLowerCase() ?? '';
    const stands = (await this.stands.findStands(this.database))
      .filter(({ id }) => assignedStandId === undefined || id === assignedStandId)
      .filter(({ name }) => name.toLowerCase().includes(search));
    const offset = getPageOffset(query);
    const items = stands.slice(offset, offset + query.perPage).map(toStandResponse);
    return { items, total: stands.length };
  }

  async getStaffStand(staffMember: User, standPoiId: string): Promise<StandResponse> {
    const stand = await this.getStand(standPoiId);
    assertStandAccess(staffMember, standPoiId);
    return stand;
  }

  async updateStand(
    staffMember: User,
    standPoiId: string,
    { open, waitMinutes }: StandInput,
  ): Promise<StandResponse> {
    await this.getStaffStand(staffMember, standPoiId);
    await this.database.transaction(async (transaction) => {
      if (open !== undefined) await this.stands.updateOpenState(transaction, standPoiId, open);
      if (waitMinutes !== undefined)
        await this.stands.saveWait(transaction, standPoiId, waitMinutes);
    });
    return this.getStand(standPoiId);
  }

  private async getStand(standPoiId: string): Promise<StandResponse> {
    const stand = await this.stands.findStand(this.database, standPoiId);
    if (!stand) throw new NotFoundProblem('Stand');
    return toStandResponse(stand);
  }
}

function toStandResponse(stand: Stand): StandResponse {
  return { ...stand, imageUrl: getMediaPath(stand.imageId) };
}
