import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { PermissionDeniedSheet } from '@/components/ui/PermissionDeniedSheet';
import { colors, radii } from '@/constants/tokens';
import type { usePickPhotoMutation } from '@/hooks/requests/usePickPhotoMutation';

const PREVIEW_STYLE = { height: 180, borderRadius: radii.card, backgroundColor: colors.divider };

interface PhotoFieldProps {
  photoUri: string | null;
  pickPhoto: ReturnType<typeof usePickPhotoMutation>;
  onRemove: () => void;
}

export function PhotoField({ photoUri, pickPhoto, onRemove }: PhotoFieldProps): ReactElement {
  const pendingSource = pickPhoto.isPending ? pickPhoto.variables : undefined;
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <AppText variant="labelStrong" color="secondary">
          Photo
        </AppText>
        <AppText variant="label" color="tertiary">
          Optional
        </AppText>
      </View>
      {photoUri ? (
        <View>
          <Image
            source={{ uri: photoUri }}
            accessibilityLabel="Your photo"
            accessible
            cachePolicy="none"
            style={PREVIEW_STYLE}
          />
          <View className="absolute right-1 top-1">
            <IconButton icon={X} label="Remove photo" isFloating onPress={onRemove} />
          </View>
        </View>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outline"
            icon={Camera}
            label="Take photo"
            isLoading={pendingSource === 'camera'}
            onPress={() => pickPhoto.mutate('camera')}
            className="min-w-[45%] grow"
          />
          <Button
            variant="outline"
            icon={Images}
            label="Choose photo"
            isLoading={pendingSource === 'library'}
            onPress={() => pickPhoto.mutate('library')}
            className="min-w-[45%] grow"
          />
        </View>
      )}
      {pickPhoto.isError && <FieldError message="We couldn’t use that photo. Try another." />}
      <PermissionDeniedSheet
        isVisible={pickPhoto.data === 'denied'}
        title="The camera is off"
        message="Allow the camera in Settings to take a photo. You can still choose one from your library, or send your report without."
        onClose={pickPhoto.reset}
      />
    </View>
  );
}
