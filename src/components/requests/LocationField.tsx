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
  const canAutoFill = useRef(isAutoFilled);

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
    const suggestion = position ?? seat;
    if (!canAutoFill.current || !suggestion || suggestion.locationText === field.value) return;
    canAutoFill.current = !position;
    setLocation(suggestion);
  }, [field.value, position, seat, setLocation]);

  function chooseLocation(location: RequestLocation): void {
    canAutoFill.current = false;
    setLocation(location);
  }

  async function enablePosition(): Promise<void> {
    canAutoFill.current = (await requestPermission()) === 'granted';
    if (!canAutoFill.current) showToast('Location is off. Type where it is instead.', 'neutral');
  }

  const isPositionOffered = position && position.locationText !== field.value;
  const isSeatOffered = seat && seat.locationText !== field.value;
  return (
    <View className="gap-1">
      <TextField
        label="Location"
        placeholder="Section, gate or nearest stand"
        returnKeyType="done"
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChangeText={(text) => {
          canAutoFill.current = false;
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
