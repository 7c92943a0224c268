import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { ConflictProblem } from '../http/problem.js';
import { IdentityRemovalService } from '../social-sign-in/identity-removal.service.js';
import { StaffMembersRepository } from '../staff/staff-members.repository.js';
import { TransferErasureService } from '../transfers/transfer-erasure.service.js';
import { UsersRepository } from '../users/users.repository.js';
import type { User } from '../users/users.table.js';
import { AccountDeletionRepository } from './account-deletion.repository.js';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly repository: AccountDeletionRepository,
    private readonly users: UsersRepository,
    private readonly staffMembers: StaffMembersRepository,
    private readonly identityRemoval: IdentityRemovalService,
    private readonly transferErasure: TransferErasureService,
    private readonly clock: Clock,
  ) {}

  deleteAccount({ id: userId, staffRoles }: User): Promise<void> {
    return this.database.transaction(async (transaction) => {
      // Before lockUser, because role changes lock all admins in id order.
      if (staffRoles.includes('admin')) await this.assertNotLastAdmin(transaction, userId);
      const user = await this.users.lockUser(transaction, userId);
      if (!user) return;

      // Settlement does not take the user's lock. Checking payments first means that one which
      // settles meanwhile is found as its tickets or order.
      await this.assertNoUnsettledPurchase(transaction, userId);
      await this.assertNoUsableTicket(transaction, userId);
      await this.assertNoActiveOrder(transaction, userId);

      await this.identityRemoval.removeIdentities(transaction, user);
      await this.transferErasure.deleteIncomingTransfers(transaction, user.email);
      await this.repository.deleteUser(transaction, user);
    });
  }

  private async assertNotLastAdmin(transaction: Transaction, userId: string): Promise<void> {
    const adminIds = await this.staffMembers.lockAdminIds(transaction);
    if (adminIds.some((adminId) => adminId !== userId)) return;
    throw new ConflictProblem(
      'last_admin',
      'You are the only back office admin. Make someone else an admin first.',
    );
  }

  private async assertNoUnsettledPurchase(transaction: Transaction, userId: string): Promise<void> {
    if (!(await this.repository.hasUnsettledPurchase(transaction, userId))) return;
    throw new ConflictProblem(
      'unsettled_payment',
      'A payment or refund is still being processed. Try again in a few minutes.',
    );
  }

  private async assertNoActiveOrder(transaction: Transaction, userId: string): Promise<void> {
    if (!(await this.repository.hasActiveOrder(transaction, userId))) return;
    throw new ConflictProblem(
      'active_order',
      'You have a food order in progress. You can delete your account once it is collected or cancelled.',
    );
  }

  private async assertNoUsableTicket(transaction: Transaction, userId: string): Promise<void> {
    const now = this.clock.getTime();
    const tickets = await this.repository.findUsableTickets(transaction, userId, now);
    if (tickets.length === 0) return;

    const eventNames = [...new Set(tickets.map(({ eventName }) => eventName))];
    const eventsText = eventNames.length === 1 ? eventNames[0] : `${eventNames.length} events`;
    const [ticketsText, pronoun] =
      tickets.length === 1 ? ['a ticket', 'it is'] : [`${tickets.length} tickets`, 'they are'];
    throw new ConflictProblem(
      'active_tickets',
      `You still have ${ticketsText} for ${eventsText}. ` +
        `You can delete your account once ${pronoun} used or transferred, or after the event.`,
    );
  }
}
