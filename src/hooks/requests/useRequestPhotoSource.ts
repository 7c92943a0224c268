import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import type { RequestEntry } from '@/domain/requests';
import { useDependencies } from '../useDependencies';

/** The file of a queued photo, or the address of a sent one, which needs the session token. */
export function useRequestPhotoSource({ queued, sent }: RequestEntry): ImageSource | undefined {
  const { adapters, vault } = useDependencies();
  const [token, setToken] = useState<string | null>(null);
  const photoName = queued?.photoName;
  const photoUrl = sent?.photoUrl;

  useEffect(() => {
    vault.getToken().then(setToken, () => setToken(null));
  }, [vault]);

  return useMemo(() => {
    if (photoName) return { uri: adapters.photoFiles.getPhotoUri(photoName) };
    if (!photoUrl || !token) return undefined;
    return { uri: adapters.apiUrl + photoUrl, headers: { Authorization: `Bearer ${token}` } };
  }, [adapters, photoName, photoUrl, token]);
}
