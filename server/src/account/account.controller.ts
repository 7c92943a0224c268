import { Body, Controller, Delete, Get, HttpCode, Patch, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { type Page, type PageQuery, pageQuerySchema } from '../common/cursor.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { PurchaseResponse } from '../purchases/purchases.dto.js';
import { userSchema } from '../users/users.dto.js';
import type { User } from '../users/users.table.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { type AccountUpdate, accountUpdateSchema, purchasePageSchema } from './account.dto.js';
import { AccountService } from './account.service.js';

@Controller('account')
export class AccountController {
  constructor(
    private readonly account: AccountService,
    private readonly deletion: AccountDeletionService,
  ) {}

  @Get()
  @Access('visitor')
  @RespondsWith(userSchema)
  getAccount(@CurrentUser() user: User): User {
    return user;
  }

  @Patch()
  @Access('visitor')
  @RespondsWith(userSchema)
  updateAccount(
    @CurrentUser() user: User,
    @Body({ schema: accountUpdateSchema }) body: AccountUpdate,
  ): Promise<User> {
    return this.account.updateAccount(user, body);
  }

  @Delete()
  @Access('visitor')
  @HttpCode(204)
  deleteAccount(@CurrentUser() user: User): Promise<void> {
    return this.deletion.deleteAccount(user);
  }

  @Get('purchases')
  @Access('visitor')
  @RespondsWith(purchasePageSchema)
  listPurchases(
    @CurrentUser() user: User,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<PurchaseResponse>> {
    return this.account.listPurchases(user.id, query);
  }
}
