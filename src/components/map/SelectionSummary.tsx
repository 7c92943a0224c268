import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { CAR_MARKER_ID } from '@/domain/map/carPin';
import { POI_TYPE_NAMES } from '@/domain/map/pois';
import { useCarPin } from '@/hooks/map/useCarPin';
import type { NearestFailure, Selection } from '@/hooks/map/useMapSelection';
import { useVenue } from '@/hooks/map/useVenue';
import { AccessibleOnlyRow } from './AccessibleOnlyRow';
import { CarSummary } from './CarSummary';
import { PoiSummary } from './PoiSummary';
import { SheetPrompt } from './SheetPrompt';
import { StartPointPrompt } from './StartPointPrompt';

interface SelectionSummaryProps {
  selection: Selection;
  nearestFailure: NearestFailure;
  onClose: () => void;
}

export function SelectionSummary({
  selection,
  nearestFailure,
  onClose,
}: SelectionSummaryProps): ReactElement {
  const router = useRouter();
  const { pois } = useVenue();
  const { pin } = useCarPin();

  if (selection.kind === 'origin') return <StartPointPrompt onClose={onClose} />;
  if (selection.kind === 'nearest') {
    return (
      <NearestPrompt
        name={POI_TYPE_NAMES[selection.type].singular}
        failure={nearestFailure}
        onClose={onClose}
      />
    );
  }
  if (selection.kind === 'no_seat') {
    return (
      <SheetPrompt
        title="No seat yet"
        message="Your seat shows here once you have a ticket."
        onClose={onClose}
      >
        <Button label="My tickets" onPress={() => router.navigate('/tickets')} />
      </SheetPrompt>
    );
  }
  if (selection.id === CAR_MARKER_ID) {
    if (pin) return <CarSummary pin={pin} onClose={onClose} />;
    return (
      <SheetPrompt
        title="No car pinned"
        message="Pin it when you park, and we’ll walk you back."
        onClose={onClose}
      >
        <Button label="Pin my car" onPress={() => router.push('/map/car')} />
      </SheetPrompt>
    );
  }
  const poi = pois.find(({ id }) => id === selection.id);
  if (poi)
    return <PoiSummary poi={poi} isNearest={selection.isNearest ?? false} onClose={onClose} />;
  return (
    <SheetPrompt
      title="No longer on the map"
      message="The track has updated its map."
      onClose={onClose}
    />
  );
}

interface NearestPromptProps {
  name: string;
  failure: NearestFailure;
  onClose: () => void;
}

function NearestPrompt({ name, failure, onClose }: NearestPromptProps): ReactElement {
  switch (failure) {
    case 'no_origin':
    case 'far_from_venue':
      return <StartPointPrompt onClose={onClose} />;
    case 'all_closed':
      return (
        <SheetPrompt
          title={`Every ${name} is closed`}
          message="We’ll show the nearest one here as soon as it opens."
          onClose={onClose}
        />
      );
    case 'no_route':
      return (
        <SheetPrompt
          title={`No route to an open ${name}`}
          message="The paths from here are closed. Please ask a member of staff."
          onClose={onClose}
        />
      );
    case 'no_step_free_route':
      return (
        <SheetPrompt
          title="No step-free route"
          message={`No accessible ${name} can be reached from here without stairs. Please ask a member of staff.`}
          onClose={onClose}
        >
          <AccessibleOnlyRow />
        </SheetPrompt>
      );
  }
}
