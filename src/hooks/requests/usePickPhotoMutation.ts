import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PhotoSource } from '@/adapters/photoPicker';
import { MAX_PHOTO_BYTES } from '@/constants/requests';
import { useAdapters } from '../useDependencies';

type PickOutcome = 'picked' | 'cancelled' | 'denied';

export function usePickPhotoMutation(
  onPicked: (uri: string) => void,
): UseMutationResult<PickOutcome, Error, PhotoSource> {
  const { photoPicker } = useAdapters();
  return useMutation({
    mutationFn: async (source) => {
      if (source === 'camera' && !(await photoPicker.requestCameraPermission())) return 'denied';
      const uri = await photoPicker.pickPhoto(source, MAX_PHOTO_BYTES);
      if (!uri) return 'cancelled';
      onPicked(uri);
      return 'picked';
    },
  });
}
