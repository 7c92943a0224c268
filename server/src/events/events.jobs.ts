/** Handled by the transfers module, which imports this one. The payload is `{ eventId }`. */
export const RESCHEDULE_TRANSFERS_JOB = { name: 'reschedule_event_transfers' };
