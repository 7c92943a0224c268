import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PhotoSource } from '@/adapters/photoPicker';
import { MAX_PHOTO_BYTES } from '@/constants/requests';
import { useAdapters } from '../useDependencies';

type PickOutcome = 'picked' | 'cancelled' | 'denied';

export function usePickPhotoMutation(
  onPicked: (uri: string) => void,
): UseMutationResult<PickOutcome, Error, PhotoSource> {
  const { photoPicker } = useAdapters();
  const [pickedUri, setPickedUri] = useState<string>();
  useEffect(
    () => (pickedUri ? () => photoPicker.discardPhoto(pickedUri) : undefined),
    [photoPicker, pickedUri],
  );

  return useMutation({
    mutationFn: async (source) => {
      if (source === 'camera' && !(await photoPicker.requestCameraPermission())) return 'denied';
      const uri = await photoPicker.pickPhoto(source, MAX_PHOTO_BYTES);
      if (!uri) return 'cancelled';
      setPickedUri(uri);
      onPicked(uri);
      return 'picked';
    },
  });
}
