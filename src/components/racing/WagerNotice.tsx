import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { joinFacts } from '@/domain/text';
import { formatDay, formatTime } from '@/domain/venueTime';
import { useNow } from '@/hooks/useNow';
import { useCallPhoneNumber } from '@/hooks/useCallPhoneNumber';
import type { VenueSettings } from '@/types/api';
import type { Race } from '@/types/racing';

// On a shorter window, the illustration would push the helpline below the action bar.
const MIN_ILLUSTRATED_HEIGHT = 700;

interface WagerNoticeProps {
  race: Race;
  settings: VenueSettings;
}

export function WagerNotice({ race, settings }: WagerNoticeProps): ReactElement {
  const nowMs = useNow();
  const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  const callPhoneNumber = useCallPhoneNumber();
  const { wagerPartnerName, wagerMinimumAge, gamblingHelplinePhone } = settings;

  return (
    <>
      <View className="items-center gap-1 pb-3 pt-2">
        {hasIllustration && (
          <View className="mb-2 h-24 w-24 items-center justify-center rounded-full bg-tintBorder/70">
            <Illustration name="horseRacing" size={60} />
          </View>
        )}
        <AppText
          role="heading"
          variant="display"
          className="text-center"
        >{`Race ${race.number}`}</AppText>
        <AppText color="secondary" className="text-center">
          {joinFacts(race.name, `${formatDay(race.postTime, nowMs)}, ${formatTime(race.postTime)}`)}
        </AppText>
      </View>
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          title={`You wager with ${wagerPartnerName ?? 'the track’s partner'}`}
          subtitle="They are the track’s official partner. Homestretch never holds your money or bets."
        />
        <ListRow
          icon={BadgeCheck}
          title={`You must be ${wagerMinimumAge} or older`}
          subtitle="Bet only what you can afford to lose."
        />
        {gamblingHelplinePhone ? (
          <ListRow
            icon={Phone}
            title="Gambling problem?"
            subtitle={`Call ${gamblingHelplinePhone}`}
            onPress={() => callPhoneNumber(gamblingHelplinePhone)}
          />
        ) : null}
      </RowGroup>
    </>
  );
}
