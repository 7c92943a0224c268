import { useSuspenseQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Title, useStore } from 'react-admin';
import { api, getData } from '../api/api';
import type { Schemas } from '../api/types';
import { usePois } from '../hooks/usePois';
import { GateSetup } from './GateSetup';
import { GateStation } from './GateStation';

const EVENT_REFRESH_INTERVAL_MS = 5 * 60_000;

export function GateScreen(): ReactElement {
  const [assignment, setAssignment] = useStore<Schemas['GateAssignment'] | null>(
    'gate.assignment',
    null,
  );
  const gates = usePois('gate');
  const { data: events } = useSuspenseQuery({
    queryKey: ['gateEvents'],
    queryFn: async () => (await getData(api.GET('/events'))).items,
    refetchInterval: EVENT_REFRESH_INTERVAL_MS,
  });
  // An event that has ended is no longer listed, so a tablet cannot go on admitting to it.
  const event = events.find(({ id }) => id === assignment?.eventId);
  const gate = gates.find(({ id }) => id === assignment?.gatePoiId);

  return (
    <>
      <Title title={<span>{event && gate ? gate.name : 'Gate'}</span>} />
      {event && gate ? (
        <GateStation event={event} gate={gate} onChangeGate={() => setAssignment(null)} />
      ) : (
        <GateSetup events={events} gates={gates} onStart={setAssignment} />
      )}
    </>
  );
}
