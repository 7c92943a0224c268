import { Socket } from 'node:net';

/**
 * pg corks its socket around each statement. Deferring the uncork sends the statements of one tick
 * in one system call, which costs more CPU time than encoding a statement does.
 */
export class CoalescingSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}
