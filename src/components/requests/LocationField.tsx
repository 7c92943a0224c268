import Armchair from 'lucide-react-native/icons/armchair';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import type { RequestFormValues, RequestLocation } from '@/domain/requestForm';
import { useLocationPermission } from '@/hooks/map/useLocationPermission';
import { useSuggestedLocations } from '@/hooks/requests/useSuggestedLocations';
import { useToast } from '@/hooks/useToast';

interface LocationFieldProps {
  form: UseFormReturn<RequestFormValues>;
  /** False for a request that is being corrected, perhaps somewhere else by now. */
  isAutoFilled: boolean;
  onTyped: () => void;
}

export function LocationField({ form, isAutoFilled, onTyped }: LocationFieldProps): ReactElement {
  const { control, setValue } = form;
  const { field, fieldState } = useController({ control, name: 'locationText' });
  const { position, seat } = useSuggestedLocations();
  const { permission, requestPermission } = useLocationPermission();
  const showToast = useToast();
  const autoFillSource = useRef<'position_or_seat' | 'position' | 'none'>(
    isAutoFilled ? 'position_or_seat' : 'none',
  );

  const setLocation = useCallback(
    ({ locationText, lat, lng }: RequestLocation) => {
      setValue('locationText', locationText, { shouldValidate: true });
      setValue('lat', lat);
      setValue('lng', lng);
    },
    [setValue],
  );

  // The seat stands in until the first usable fix. After that, walking does not change the text.
  useEffect(() => {
    const source = autoFillSource.current;
    if (position && source !== 'none') {
      autoFillSource.current = 'none';
      setLocation(position);
    } else if (seat && source === 'position_or_seat' && seat.locationText !== field.value) {
      setLocation(seat);
    }
  }, [field.value, position, seat, setLocation]);

  function chooseLocation(location: RequestLocation): void {
    autoFillSource.current = 'none';
    setLocation(location);
  }

  async function enablePosition(): Promise<void> {
    autoFillSource.current = 'position';
    if ((await requestPermission()) === 'granted') return;
    showToast('Location is off. Type where it is instead.', 'neutral');
  }

  const isPositionOffered = position && position.locationText !== field.value;
  const isSeatOffered = seat && seat.locationText !== field.value;
  return (
    <View className="gap-1">
      <TextField
        label="Location"
        placeholder="Section, gate or stand"
        returnKeyType="done"
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChangeText={(text) => {
          autoFillSource.current = 'none';
          field.onChange(text);
          onTyped();
        }}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {permission === 'undetermined' && (
          <Chip icon={LocateFixed} label="Use my location" onPress={enablePosition} />
        )}
        {isPositionOffered && (
          <Chip
            icon={LocateFixed}
            label="Use my location"
            onPress={() => chooseLocation(position)}
          />
        )}
        {isSeatOffered && (
          <Chip icon={Armchair} label="Use my seat" onPress={() => chooseLocation(seat)} />
        )}
      </View>
    </View>
  );
}
