import type { Seat } from './seats.table.js';

export type SeatPosition = Pick<Seat, 'sortOrder' | 'row' | 'seat'>;

export interface SeatRow {
  name: string;
  seatCount: number;
}

// Leaves a gap in sortOrder between rows, so that a row's last seat is not adjacent to the next row.
export const SORT_ORDER_PER_ROW = 1000;

export function createSeatedLayout(rows: SeatRow[]): SeatPosition[] {
  return rows.flatMap((row, rowIndex) =>
    Array.from({ length: row.seatCount }, (_, seatIndex) => ({
      sortOrder: rowIndex * SORT_ORDER_PER_ROW + seatIndex,
      row: row.name,
      seat: String(seatIndex + 1),
    })),
  );
}

export function createStandingLayout(capacity: number): SeatPosition[] {
  return Array.from({ length: capacity }, (_, sortOrder) => ({ sortOrder, row: null, seat: null }));
}

/** `positions` is ordered by sortOrder. */
export function areSeatsAdjacent(positions: SeatPosition[]): boolean {
  const firstSortOrder = positions[0]?.sortOrder ?? 0;
  return positions.every(({ sortOrder }, index) => sortOrder === firstSortOrder + index);
}
