import type { ImportProblem } from './race-card.dto.js';

/** A fault in the file. Its message is written for the staff member who fixes it. */
export class CardError extends Error {
  constructor(
    message: string,
    readonly row: number | null = null,
    readonly column: string | null = null,
  ) {
    super(message);
  }

  toProblem(): ImportProblem {
    return { row: this.row, column: this.column, message: this.message };
  }
}
