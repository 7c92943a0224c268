import { Injectable, type StreamableFile } from '@nestjs/common';
import type { StaffList } from '../common/staff-list.js';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { NotFoundProblem } from '../http/problem.js';
import { MediaService } from '../media/media.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import type { StaffRequestQuery, StaffRequestResponse } from './requests.dto.js';
import { toStaffRequestResponse } from './requests.mapper.js';
import { type RequestDetails, RequestsRepository } from './requests.repository.js';
import type { ServiceRequest } from './requests.table.js';

@Injectable()
export class StaffRequestsService {
  constructor(
    private readonly database: Database,
    private readonly requests: RequestsRepository,
    private readonly users: UsersRepository,
    private readonly media: MediaService,
    private readonly notifications: NotificationsService,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  async listRequests(query: StaffRequestQuery): Promise<StaffList<StaffRequestResponse>> {
    const { timeZone } = await this.venueSettings.getSettings();
    const { items, total } = await this.requests.findStaffPage(this.database, query);
    return { items: items.map((details) => toStaffRequestResponse(details, timeZone)), total };
  }

  async getRequest(requestId: string): Promise<StaffRequestResponse> {
    const { timeZone } = await this.venueSettings.getSettings();
    return toStaffRequestResponse(await this.getDetails(requestId), timeZone);
  }

  async openPhoto(requestId: string): Promise<StreamableFile> {
    const { request } = await this.getDetails(requestId);
    return this.media.openOwnedMedia(request.photoId, request.userId);
  }

  /** The first reply also starts an open request. A resolved one stays resolved. */
  addReply(requestId: string, idempotencyKey: string, text: string): Promise<StaffRequestResponse> {
    return this.changeRequest(requestId, async (transaction, request) => {
      const reply = { requestId, idempotencyKey, text, createdAt: this.clock.getTime() };
      if (!(await this.requests.insertReply(transaction, reply))) return;
      await this.notifications.notifyUser(transaction, {
        userId: request.userId,
        title: 'Track staff replied to your request',
        body: text,
        path: `/requests/${requestId}`,
      });
      if (request.status === 'open') await this.markInProgress(transaction, request);
    });
  }

  startRequest(requestId: string): Promise<StaffRequestResponse> {
    return this.changeRequest(requestId, async (transaction, request) => {
      if (request.status === 'open') await this.markInProgress(transaction, request);
    });
  }

  resolveRequest(requestId: string): Promise<StaffRequestResponse> {
    return this.changeRequest(requestId, async (transaction, { status }) => {
      if (status === 'resolved') return;
      const resolvedAt = this.clock.getTime();
      await this.requests.updateRequest(transaction, requestId, { status: 'resolved', resolvedAt });
    });
  }

  reopenRequest(requestId: string): Promise<StaffRequestResponse> {
    return this.changeRequest(requestId, async (transaction, request) => {
      if (request.status === 'resolved') await this.markInProgress(transaction, request);
    });
  }

  private markInProgress(transaction: Transaction, request: ServiceRequest): Promise<void> {
    return this.requests.updateRequest(transaction, request.id, {
      status: 'in_progress',
      startedAt: request.startedAt ?? this.clock.getTime(),
      resolvedAt: null,
    });
  }

  private async changeRequest(
    requestId: string,
    applyChange: (transaction: Transaction, request: ServiceRequest) => Promise<void>,
  ): Promise<StaffRequestResponse> {
    const { userId } = (await this.getDetails(requestId)).request;
    await this.database.transaction(async (transaction) => {
      await this.users.lockUser(transaction, userId);
      const request = await this.requests.lockRequest(transaction, requestId);
      if (!request) throw new NotFoundProblem('Request');
      await applyChange(transaction, request);
    });
    return this.getRequest(requestId);
  }

  private async getDetails(requestId: string): Promise<RequestDetails> {
    const details = await this.requests.findRequest(this.database, requestId);
    if (!details) throw new NotFoundProblem('Request');
    return details;
  }
}
