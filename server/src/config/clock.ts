/** The server's only source of the current time. Tests inject a subclass. */
export class Clock {
  getTime(): Date {
    return new Date();
  }
}
