import { SECOND_MS } from '@/constants/time';
import { computeHmac, type Digest } from './hmac';

export const ENTRY_CODE_WINDOW_MS = 30 * SECOND_MS;
const SIGNATURE_HEX_LENGTH = 32;

interface EntryCodeInput {
  ticketId: string;
  entrySecret: string;
  windowIndex: number;
}

export function getWindowIndex(nowMs: number): number {
  return Math.floor(nowMs / ENTRY_CODE_WINDOW_MS);
}

export function getWindowRemainingMs(nowMs: number): number {
  return ENTRY_CODE_WINDOW_MS - (nowMs % ENTRY_CODE_WINDOW_MS);
}

/** hs1.<ticket id>.<window index>.<signature> */
export async function createEntryCode(digest: Digest, input: EntryCodeInput): Promise<string> {
  const encoder = new TextEncoder();
  const message = `${input.ticketId}.${input.windowIndex}`;
  const hmac = await computeHmac(
    digest,
    encoder.encode(input.entrySecret),
    encoder.encode(message),
  );
  return `hs1.${message}.${hmac.slice(0, SIGNATURE_HEX_LENGTH)}`;
}
