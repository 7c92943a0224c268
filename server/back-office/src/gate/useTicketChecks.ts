import { useRef, useState } from 'react';
import { api, getData } from '../api/api';
import { sendIdempotently } from '../api/idempotency';
import type { Schemas } from '../api/types';
import { usePois } from '../hooks/usePois';
import { playSound } from '../sounds/playSound';
import { CHECKING, getFailureVerdict, getScanVerdict, UNDONE, type Verdict } from './verdict';

const CHECK_TIMEOUT_MS = 5000;
const MAX_RECENT_CHECKS = 6;

export type CheckInput = { code: string } | { ticketId: string };

export interface TicketCheck {
  id: number;
  input: CheckInput;
  verdict: Verdict;
  scan?: Schemas['Scan'];
}

interface TicketChecks {
  /** Newest first. */
  checks: TicketCheck[];
  checkTicket: (input: CheckInput) => Promise<Verdict>;
  undoAdmission: (scanId: string) => Promise<void>;
}

/** After a timeout the same input reuses its key, so an admission whose response was lost is not a duplicate. */
function sendCheck(input: CheckInput, gate: Schemas['GateAssignment']): Promise<Schemas['Scan']> {
  const signal = AbortSignal.timeout(CHECK_TIMEOUT_MS);
  return sendIdempotently([input, gate], (header) =>
    'code' in input
      ? getData(
          api.POST('/staff/scans', { params: { header }, body: { ...gate, ...input }, signal }),
        )
      : getData(
          api.POST('/staff/tickets/{id}/admit', {
            params: { header, path: { id: input.ticketId } },
            body: gate,
            signal,
          }),
        ),
  );
}

export function useTicketChecks(gate: Schemas['GateAssignment']): TicketChecks {
  const gates = usePois('gate');
  const [checks, setChecks] = useState<TicketCheck[]>([]);
  const latestCheckId = useRef(0);

  function updateChecks(
    isTarget: (check: TicketCheck) => boolean,
    changes: Partial<TicketCheck>,
  ): void {
    setChecks((current) =>
      current.map((check) => (isTarget(check) ? { ...check, ...changes } : check)),
    );
  }

  async function checkTicket(input: CheckInput): Promise<Verdict> {
    const id = ++latestCheckId.current;
    setChecks((current) =>
      [{ id, input, verdict: CHECKING }, ...current].slice(0, MAX_RECENT_CHECKS),
    );
    const outcome = await sendCheck(input, gate).then(
      (scan) => ({ scan, verdict: getScanVerdict(scan, gates, new Date()) }),
      (error: unknown) => ({ verdict: getFailureVerdict(error) }),
    );
    updateChecks((check) => check.id === id, outcome);
    // A late sound would be taken for the next visitor's.
    if (id === latestCheckId.current && outcome.verdict.sound) playSound(outcome.verdict.sound);
    return outcome.verdict;
  }

  async function undoAdmission(scanId: string): Promise<void> {
    await api.POST('/staff/scans/{id}/undo', { params: { path: { id: scanId } } });
    updateChecks((check) => check.scan?.id === scanId, { verdict: UNDONE });
  }

  return { checks, checkTicket, undoAdmission };
}
