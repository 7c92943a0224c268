import { Injectable } from '@nestjs/common';
import { createPage, type Page, type PageQuery } from '../common/cursor.js';
import { Database } from '../database/database.js';
import type { PurchaseResponse } from '../purchases/purchases.dto.js';
import { toPurchaseResponse } from '../purchases/purchases.mapper.js';
import { UsersRepository } from '../users/users.repository.js';
import type { User } from '../users/users.table.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import type { AccountUpdate } from './account.dto.js';
import { AccountRepository } from './account.repository.js';

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly repository: AccountRepository,
    private readonly users: UsersRepository,
    private readonly venueSettings: VenueSettingsService,
  ) {}

  async updateAccount(user: User, { displayName }: AccountUpdate): Promise<User> {
    await this.users.updateDisplayName(this.database, user.id, displayName);
    return { ...user, displayName };
  }

  async listPurchases(userId: string, query: PageQuery): Promise<Page<PurchaseResponse>> {
    const { timeZone } = await this.venueSettings.getSettings();
    const rows = await this.repository.findChargedPurchases(this.database, userId, query);
    const page = createPage(rows, query.limit, ({ createdAt, id }) => ({ time: createdAt, id }));
    return { ...page, items: page.items.map((purchase) => toPurchaseResponse(purchase, timeZone)) };
  }
}
