import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { SECOND_MS } from '../common/time.js';
import type { Ticket } from './tickets.table.js';

const WINDOW_MS = 30 * SECOND_MS;
const TOLERANCE_MS = 5 * SECOND_MS;
const SIGNATURE_HEX_LENGTH = 32;
const ENTRY_CODE_PATTERN =
  /^hs1\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(\d{1,10})\.([0-9a-f]{32})$/;

export interface EntryCode {
  ticketId: string;
  windowIndex: number;
  signature: string;
}

export function createEntrySecret(): string {
  return randomBytes(32).toString('base64url');
}

/** The code that the app shows at `time`: hs1.<ticket id>.<window index>.<signature>. */
export function createEntryCode(ticket: Pick<Ticket, 'id' | 'entrySecret'>, time: Date): string {
  const windowIndex = Math.floor(time.getTime() / WINDOW_MS);
  return `hs1.${ticket.id}.${windowIndex}.${signWindow(ticket.id, windowIndex, ticket.entrySecret)}`;
}

/** Ignores letter case, which a handheld scanner inverts while Caps Lock is on. */
export function parseEntryCode(text: string): EntryCode | undefined {
  const [, ticketId, windowIndex, signature] = ENTRY_CODE_PATTERN.exec(text.toLowerCase()) ?? [];
  if (!ticketId || !signature) return undefined;
  return { ticketId, windowIndex: Number(windowIndex), signature };
}

export function hasValidSignature(code: EntryCode, entrySecret: string): boolean {
  const expectedSignature = signWindow(code.ticketId, code.windowIndex, entrySecret);
  return timingSafeEqual(Buffer.from(code.signature), Buffer.from(expectedSignature));
}

export function isCurrentCode(code: EntryCode, now: Date): boolean {
  const elapsedMs = now.getTime() - code.windowIndex * WINDOW_MS;
  return elapsedMs >= -TOLERANCE_MS && elapsedMs < WINDOW_MS + TOLERANCE_MS;
}

function signWindow(ticketId: string, windowIndex: number, entrySecret: string): string {
  return createHmac('sha256', entrySecret)
    .update(`${ticketId}.${windowIndex}`)
    .digest('hex')
    .slice(0, SIGNATURE_HEX_LENGTH);
}
