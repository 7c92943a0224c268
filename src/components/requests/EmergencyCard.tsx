import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCallPhoneNumber } from '@/hooks/useCallPhoneNumber';
import { useVenueSettingsQuery } from '@/hooks/useVenueSettingsQuery';

const TITLE = 'Is anyone hurt or in danger?';

export function EmergencyCard(): ReactElement {
  const emergencyPhone = useVenueSettingsQuery().data?.emergencyPhone;
  const callPhoneNumber = useCallPhoneNumber();
  useAnnouncement(TITLE);

  return (
    <View className="gap-2.5 rounded-card bg-dangerTint p-4">
      <AppText role="heading" variant="headline" color="danger">
        {TITLE}
      </AppText>
      {emergencyPhone ? (
        <Button
          variant="danger"
          icon={Phone}
          label={`Call ${emergencyPhone}`}
          onPress={() => callPhoneNumber(emergencyPhone)}
        />
      ) : null}
      <AppText>
        Don’t wait for a reply. Call {emergencyPhone ? 'now' : 'emergency services'}, or tell the
        nearest staff member.
      </AppText>
    </View>
  );
}
