import { ConflictProblem } from '../http/problem.js';
import {
  createSeatedLayout,
  createStandingLayout,
  type SeatPosition,
  type SeatRow,
} from './seat-layout.js';
import type { Seat } from './seats.table.js';

export type SeatMove = Pick<Seat, 'id' | 'sortOrder'>;

interface SeatChanges {
  added: SeatPosition[];
  moved: SeatMove[];
  removedIds: string[];
}

/** A seat is identified by its row name and number, so a ticket's seat never changes. */
export function planSeatedChanges(seats: Seat[], rows: SeatRow[]): SeatChanges {
  const positionsByKey = new Map(
    createSeatedLayout(rows).map((position) => [getSeatKey(position), position]),
  );
  const moved: SeatMove[] = [];
  const removedIds: string[] = [];
  for (const seat of seats) {
    const position = positionsByKey.get(getSeatKey(seat));
    positionsByKey.delete(getSeatKey(seat));
    if (position) {
      if (position.sortOrder !== seat.sortOrder)
        moved.push({ id: seat.id, sortOrder: position.sortOrder });
    } else if (seat.state === 'free') {
      removedIds.push(seat.id);
    } else {
      throw new ConflictProblem(
        'seats_in_use',
        `Row ${seat.row}, seat ${seat.seat} is ${seat.state}, so it cannot be removed or renamed.`,
      );
    }
  }
  return { added: [...positionsByKey.values()], moved, removedIds };
}

/** `seats` is ordered by sortOrder. */
export function planStandingChanges(seats: Seat[], capacity: number): SeatChanges {
  const freeSeats = seats.filter(({ state }) => state === 'free');
  const occupiedCount = seats.length - freeSeats.length;
  if (capacity < occupiedCount) {
    throw new ConflictProblem(
      'seats_in_use',
      `Capacity cannot be below ${occupiedCount}, the number sold or held.`,
    );
  }
  const nextSortOrder = (seats.at(-1)?.sortOrder ?? -1) + 1;
  const added = createStandingLayout(Math.max(0, capacity - seats.length)).map((position) => ({
    ...position,
    sortOrder: nextSortOrder + position.sortOrder,
  }));
  return {
    added,
    moved: [],
    removedIds: freeSeats.slice(capacity - occupiedCount).map(({ id }) => id),
  };
}

function getSeatKey({ row, seat }: SeatPosition): string {
  return `${seat} ${row}`;
}
