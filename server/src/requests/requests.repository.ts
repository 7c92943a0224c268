import { Injectable } from '@nestjs/common';
import { and, asc, count, desc, eq, gt, ilike, inArray, or, type SQL } from 'drizzle-orm';
import { isAfterCursor, type PageQuery } from '../common/cursor.js';
import { createSearchPattern, getPageOffset, type StaffList } from '../common/staff-list.js';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { type User, users } from '../users/users.table.js';
import type { StaffRequestQuery } from './requests.dto.js';
import {
  type NewServiceRequest,
  requestReplies,
  type RequestReply,
  type ServiceRequest,
  serviceRequests,
} from './requests.table.js';

export interface RequestDetails {
  request: ServiceRequest;
  visitor: Pick<User, 'displayName' | 'email'>;
  replies: RequestReply[];
}

interface DetailsQuery {
  condition: SQL | undefined;
  order?: SQL[];
  limit?: number;
  offset?: number;
}

const SAFETY_THEN_OLDEST = [
  desc(eq(serviceRequests.category, 'safety')),
  asc(serviceRequests.createdAt),
];

@Injectable()
export class RequestsRepository {
  async insertRequest(transaction: Transaction, values: NewServiceRequest): Promise<string> {
    return getOnlyRow(await transaction.insert(serviceRequests).values(values).returning()).id;
  }

  async findIdByIdempotencyKey(
    transaction: Transaction,
    userId: string,
    idempotencyKey: string,
  ): Promise<string | undefined> {
    const [request] = await transaction
      .select({ id: serviceRequests.id })
      .from(serviceRequests)
      .where(
        and(eq(serviceRequests.userId, userId), eq(serviceRequests.idempotencyKey, idempotencyKey)),
      );
    return request?.id;
  }

  async countRequestsSince(transaction: Transaction, userId: string, since: Date): Promise<number> {
    return transaction.$count(
      serviceRequests,
      and(eq(serviceRequests.userId, userId), gt(serviceRequests.createdAt, since)),
    );
  }

  async findRequest(
    transaction: Transaction,
    requestId: string,
  ): Promise<RequestDetails | undefined> {
    const condition = eq(serviceRequests.id, requestId);
    const [details] = await this.findDetails(transaction, { condition });
    return details;
  }

  /** Newest first, limit + 1 rows. */
  findOwnedRequests(
    transaction: Transaction,
    userId: string,
    { cursor, limit }: PageQuery,
  ): Promise<RequestDetails[]> {
    return this.findDetails(transaction, {
      condition: and(
        eq(serviceRequests.userId, userId),
        isAfterCursor(serviceRequests.createdAt, serviceRequests.id, cursor),
      ),
      order: [desc(serviceRequests.createdAt), desc(serviceRequests.id)],
      limit: limit + 1,
    });
  }

  async findStaffPage(
    transaction: Transaction,
    query: StaffRequestQuery,
  ): Promise<StaffList<RequestDetails>> {
    const isResolved = query.status === 'resolved';
    const condition = and(
      inArray(serviceRequests.status, isResolved ? ['resolved'] : ['open', 'in_progress']),
      query.search ? createSearchCondition(query.search) : undefined,
    );
    const items = await this.findDetails(transaction, {
      condition,
      order: isResolved ? [desc(serviceRequests.resolvedAt)] : SAFETY_THEN_OLDEST,
      limit: query.perPage,
      offset: getPageOffset(query),
    });
    const totals = await transaction
      .select({ total: count() })
      .from(serviceRequests)
      .innerJoin(users, eq(users.id, serviceRequests.userId))
      .where(condition);
    return { items, total: getOnlyRow(totals).total };
  }

  async lockRequest(
    transaction: Transaction,
    requestId: string,
  ): Promise<ServiceRequest | undefined> {
    const [request] = await transaction
      .select()
      .from(serviceRequests)
      .where(eq(serviceRequests.id, requestId))
      .for('no key update');
    return request;
  }

  async updateRequest(
    transaction: Transaction,
    requestId: string,
    changes: Partial<NewServiceRequest>,
  ): Promise<void> {
    await transaction.update(serviceRequests).set(changes).where(eq(serviceRequests.id, requestId));
  }

  /** Returns false when the request already has a reply with this idempotency key. */
  async insertReply(transaction: Transaction, values: Omit<RequestReply, 'id'>): Promise<boolean> {
    const { rowCount } = await transaction
      .insert(requestReplies)
      .values(values)
      .onConflictDoNothing();
    return rowCount === 1;
  }

  private async findDetails(
    transaction: Transaction,
    { condition, order = [], limit = 1, offset = 0 }: DetailsQuery,
  ): Promise<RequestDetails[]> {
    const rows = await transaction
      .select({
        request: serviceRequests,
        visitor: { displayName: users.displayName, email: users.email },
      })
      .from(serviceRequests)
      .innerJoin(users, eq(users.id, serviceRequests.userId))
      .where(condition)
      .orderBy(...order, asc(serviceRequests.id))
      .limit(limit)
      .offset(offset);
    const requestIds = rows.map(({ request }) => request.id);
    const replies = await transaction
      .select()
      .from(requestReplies)
      .where(inArray(requestReplies.requestId, requestIds))
      .orderBy(asc(requestReplies.id));
    return rows.map((row) => ({
      ...row,
      replies: replies.filter(({ requestId }) => requestId === row.request.id),
    }));
  }
}

function createSearchCondition(search: string): SQL | undefined {
  const columns = [serviceRequests.description, serviceRequests.locationText, users.email];
  return or(...columns.map((column) => ilike(column, createSearchPattern(search))));
}
