import { useRouter } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { type CarDetails, MAX_CAR_LEVEL_LENGTH, MAX_CAR_NOTE_LENGTH } from '@/domain/map/carPin';
import { useCarPin } from '@/hooks/map/useCarPin';
import { usePinHere } from '@/hooks/map/usePinHere';
import { AccuracyWarning } from './AccuracyWarning';
import { CarPinCard, NoCarPinCard } from './CarPinCard';
import { PinHereDialog } from './PinHereDialog';

const NO_DETAILS: CarDetails = { note: '', level: '' };

export function MyCar(): ReactElement {
  const router = useRouter();
  const { pin, isSynced, updateDetails, clearPin } = useCarPin();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  // The pin stores trimmed text, so the fields show what was typed for as long as the pin is the same.
  const [draft, setDraft] = useState<CarDetails & { pinnedAt?: string }>();
  if (draft && draft.pinnedAt !== pin?.pinnedAt) setDraft(undefined);
  const details = { note: draft?.note ?? pin?.note ?? '', level: draft?.level ?? pin?.level ?? '' };
  const pinHere = usePinHere(pin ? NO_DETAILS : details);

  function changeDetails(changes: Partial<CarDetails>): void {
    setDraft({ ...details, ...changes, pinnedAt: pin?.pinnedAt });
    updateDetails({ ...details, ...changes });
  }

  const pinHereButton = (
    <Button
      label="Pin here"
      icon={MapPin}
      variant={pin ? 'outline' : 'primary'}
      isLoading={pinHere.isLocating}
      onPress={() => pinHere.start('position')}
      className="grow"
    />
  );

  return (
    <Screen
      title="My car"
      headerRight={pin && <TextLink label="Clear" onPress={() => setIsConfirmingClear(true)} />}
      actions={
        pin ? (
          <Button
            label="Find my car"
            icon={Navigation}
            onPress={() => router.push('/map/route?to=car')}
          />
        ) : (
          pinHereButton
        )
      }
    >
      <AccuracyWarning onPickPoint={() => pinHere.start('map')} />
      {pin ? <CarPinCard pin={pin} isSynced={isSynced} /> : <NoCarPinCard />}
      <View className="my-1.5 gap-3">
        <TextField
          label="Note"
          hint="Optional"
          placeholder="Row 14, by the light pole"
          value={details.note}
          maxLength={MAX_CAR_NOTE_LENGTH}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          onChangeText={(note) => changeDetails({ note })}
        />
        <TextField
          label="Level"
          hint="Optional"
          placeholder="2, or Roof"
          value={details.level}
          maxLength={MAX_CAR_LEVEL_LENGTH}
          returnKeyType="done"
          onChangeText={(level) => changeDetails({ level })}
        />
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        {pin && pinHereButton}
        <Button
          label="Pick on the map"
          icon={MapIcon}
          variant="outline"
          onPress={() => pinHere.start('map')}
          className="grow"
        />
      </View>
      <PinHereDialog pinHere={pinHere} />
      <Dialog
        isVisible={isConfirmingClear}
        title="Clear your pin?"
        message="We won’t be able to walk you back to your car."
        action={{
          label: 'Clear pin',
          variant: 'danger',
          onPress: () => {
            setIsConfirmingClear(false);
            clearPin();
          },
        }}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
