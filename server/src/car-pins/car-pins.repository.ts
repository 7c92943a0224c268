import { Injectable } from '@nestjs/common';
import { eq, lte } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { type CarPinRecord, carPins } from './car-pins.table.js';

@Injectable()
export class CarPinsRepository {
  async findRecord(transaction: Transaction, userId: string): Promise<CarPinRecord | undefined> {
    const [record] = await transaction.select().from(carPins).where(eq(carPins.userId, userId));
    return record;
  }

  /** Leaves a record with a later `changedAt` unchanged. */
  async saveRecord(transaction: Transaction, record: CarPinRecord): Promise<void> {
    await transaction
      .insert(carPins)
      .values(record)
      .onConflictDoUpdate({
        target: carPins.userId,
        set: record,
        setWhere: lte(carPins.changedAt, record.changedAt),
      });
  }
}
