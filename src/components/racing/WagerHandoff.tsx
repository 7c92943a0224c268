import type { ReactElement } from 'react';
import { QueryPlaceholder } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { useVenueSettingsQuery } from '@/hooks/useVenueSettingsQuery';
import type { Race } from '@/types/racing';
import { RaceStatusBadge } from './RaceStatusBadge';
import { RowsSkeleton } from './RacingSkeletons';
import { WagerActions } from './WagerActions';
import { WagerNotice } from './WagerNotice';

interface WagerHandoffProps {
  race: Race;
  opensOnMount: boolean;
}

export function WagerHandoff({ race, opensOnMount }: WagerHandoffProps): ReactElement {
  const settingsQuery = useVenueSettingsQuery();
  const settings = settingsQuery.data;
  return (
    <Screen
      title="Wager"
      headerRight={<RaceStatusBadge race={race} />}
      actions={
        settings?.wagerUrlTemplate && (
          <WagerActions
            race={race}
            urlTemplate={settings.wagerUrlTemplate}
            partnerName={settings.wagerPartnerName ?? 'the partner'}
            opensOnMount={opensOnMount}
          />
        )
      }
    >
      {settings ? (
        <WagerNotice race={race} settings={settings} />
      ) : (
        <QueryPlaceholder query={settingsQuery} skeleton={<RowsSkeleton rowCount={3} />} />
      )}
    </Screen>
  );
}
