import { addMilliseconds } from '../../src/common/time.js';
import { Clock } from '../../src/config/clock.js';

/** Saturday, 1 May 2027, noon at the venue. */
export const START_TIME = new Date('2027-05-01T12:00:00-04:00');

export class TestClock extends Clock {
  private time = START_TIME;

  override getTime(): Date {
    return this.time;
  }

  setTime(time: Date | string): void {
    this.time = new Date(time);
  }

  advanceTime(milliseconds: number): void {
    this.time = addMilliseconds(this.time, milliseconds);
  }
}
