import { Injectable } from '@nestjs/common';
import { parseChangeTime } from '../common/change-time.js';
import { Clock } from '../config/clock.js';
import { Database } from '../database/database.js';
import type { CarPinChange, CarPinStateResponse } from './car-pins.dto.js';
import { CarPinsRepository } from './car-pins.repository.js';

@Injectable()
export class CarPinsService {
  constructor(
    private readonly database: Database,
    private readonly repository: CarPinsRepository,
    private readonly clock: Clock,
  ) {}

  async getState(userId: string): Promise<CarPinStateResponse> {
    const record = await this.repository.findRecord(this.database, userId);
    // Phones order changes by changedAt, so it keeps its milliseconds.
    return { pin: record?.pin ?? null, changedAt: record?.changedAt.toISOString() ?? null };
  }

  async applyChange(userId: string, change: CarPinChange): Promise<CarPinStateResponse> {
    const changedAt = parseChangeTime(change.changedAt, this.clock.getTime());
    await this.repository.saveRecord(this.database, { userId, pin: change.pin, changedAt });
    return this.getState(userId);
  }
}
