import {
  skipToken,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, getData } from '../api/api';
import type { Schemas } from '../api/types';
import { useAction } from '../hooks/useAction';

export const MAX_FILE_KILOBYTES = 200;

export interface ChosenFile {
  /** New for each choice, because a corrected file keeps its name. */
  id: string;
  file: File;
}

interface PreviewedCard {
  request: Schemas['RaceCardImportRequest'];
  preview: Schemas['RaceCardPreview'];
}

/** FileReader honors a UTF-16 byte order mark, which File.text() does not. */
function readText(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(new Error('The file has changed or moved. Choose it again.'));
    reader.readAsText(file);
  });
}

async function previewFile(file: File, date: string): Promise<PreviewedCard> {
  if (file.size > MAX_FILE_KILOBYTES * 1000) {
    throw new Error(`That file is larger than ${MAX_FILE_KILOBYTES} KB. Import one day at a time.`);
  }
  const request = { csv: await readText(file), date: date || undefined };
  const preview = await getData(api.POST('/staff/race-cards/preview', { body: request }));
  return { request, preview };
}

export function useRaceCardPreview(
  chosenFile: ChosenFile | undefined,
  date: string,
): UseQueryResult<PreviewedCard> {
  return useQuery({
    queryKey: ['raceCardPreview', chosenFile?.id, date],
    queryFn: chosenFile ? () => previewFile(chosenFile.file, date) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}

export function useRaceCardCommit(): UseMutationResult<
  unknown,
  Error,
  Schemas['RaceCardImportRequest']
> {
  return useAction((body) => api.POST('/staff/race-cards/import', { body }), 'Race card imported');
}
