import { HttpError } from 'react-admin';
import type { Schemas } from '../api/types';
import { formatDate, formatTime } from '../format/venueTime';
import type { Poi } from '../hooks/usePois';
import type { SoundName } from '../sounds/playSound';

type Scan = Schemas['Scan'];

export interface Verdict {
  kind: 'ready' | 'checking' | 'admit' | 'refuse' | 'not_checked' | 'undone';
  headline: string;
  reason?: string;
  advice?: string;
  sound?: SoundName;
}

export const READY: Verdict = {
  kind: 'ready',
  headline: 'Ready to scan',
  advice: 'Use the handheld scanner or the camera.',
};
export const CHECKING: Verdict = { kind: 'checking', headline: 'Checking…' };
export const UNDONE: Verdict = {
  kind: 'undone',
  headline: 'Undone',
  advice: 'The ticket can be scanned again.',
};

export function getScanVerdict(scan: Scan, gates: Poi[], now: Date): Verdict {
  if (scan.result === 'admitted') return { kind: 'admit', headline: 'Admit', sound: 'admit' };
  const refusals: Record<typeof scan.result, [reason: string, advice: string]> = {
    already_admitted: ['Already admitted', describeAdmission(scan, gates, now)],
    expired_code: ['Code has expired', 'It may be a screenshot. Ask to see the ticket in the app.'],
    invalid_signature: [
      'Code is not valid',
      'The ticket may have been transferred to someone else.',
    ],
    unknown_ticket: ['Not a ticket', 'Ask to see the ticket in the Homestretch app.'],
    wrong_event: ['Ticket is for another event', describeEvent(scan)],
    transfer_pending: [
      'Ticket is being transferred',
      'The sender can cancel the transfer in the app.',
    ],
    void: ['Ticket was refunded', 'Send the visitor to guest services.'],
  };
  const [reason, advice] = refusals[scan.result];
  return { kind: 'refuse', headline: 'Refused', reason, advice, sound: 'refuse' };
}

/** Without a result from the server nothing is known about the ticket, so this is never a refusal. */
export function getFailureVerdict(error: unknown): Verdict {
  const isUnanswered = !(error instanceof HttpError) || error.status === 0 || error.status >= 500;
  return {
    kind: 'not_checked',
    headline: 'Not checked',
    reason: isUnanswered ? 'The server did not answer' : error.message,
    advice: 'The ticket may be fine.',
    sound: 'warning',
  };
}

function describeAdmission(
  { admittedAt, admittedGatePoiId }: Scan,
  gates: Poi[],
  now: Date,
): string {
  if (!admittedAt) return '';
  const gateName = gates.find(({ id }) => id === admittedGatePoiId)?.name ?? 'Another gate';
  const elapsedMinutes = Math.floor((now.getTime() - Date.parse(admittedAt)) / 60_000);
  const elapsed = elapsedMinutes < 1 ? 'just now' : `${elapsedMinutes} min ago`;
  return `${gateName} at ${formatTime(admittedAt)}${elapsedMinutes < 60 ? `, ${elapsed}` : ''}`;
}

function describeEvent({ ticket }: Scan): string {
  return ticket ? `${ticket.event.name} · ${formatDate(ticket.event.startsAt)}` : '';
}
