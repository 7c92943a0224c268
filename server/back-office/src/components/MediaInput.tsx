import { Box, Button, FormControl, FormHelperText, FormLabel, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Upload } from 'lucide-react';
import { type ChangeEvent, type ReactElement, useRef } from 'react';
import { InputHelperText, useInput, type Validator } from 'react-admin';
import { v4 as createUuid } from 'uuid';
import { fetchApi } from '../api/fetchApi';

const MAX_UPLOAD_MEGABYTES = 50;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

const MEDIA_KINDS = {
  image: { accept: 'image/jpeg,image/png,image/webp', formats: 'JPEG, PNG or WebP' },
  video: { accept: 'video/mp4', formats: 'MP4' },
};

const previewStyle = { height: 120, maxWidth: 240, objectFit: 'cover', borderRadius: '12px' };

interface MediaInputProps {
  source: string;
  label: string;
  kind?: keyof typeof MEDIA_KINDS;
  validate?: Validator;
}

async function uploadFile(file: File): Promise<{ id: string }> {
  if (file.size > MAX_UPLOAD_MEGABYTES * 1024 * 1024) {
    throw new Error(`That file is larger than ${MAX_UPLOAD_MEGABYTES} MB.`);
  }
  const body = new FormData();
  body.append('file', file);
  const headers = { 'Idempotency-Key': createUuid() };
  const request = new Request('/staff/media', { method: 'POST', headers, body });
  return (await fetchApi(request, UPLOAD_TIMEOUT_MS)).json();
}

/** Uploads the chosen file at once, and stores its media id, or null, in `source`. */
export function MediaInput({
  source,
  label,
  kind = 'image',
  validate,
}: MediaInputProps): ReactElement {
  const fileInputRef = useRef<HTMLInputElement>(null);
  const upload = useMutation({ mutationFn: uploadFile });
  const validateUploadEnded = (): string | undefined =>
    upload.isPending ? 'Wait for the upload to finish.' : undefined;
  const { id, field, fieldState, isRequired } = useInput({
    source,
    defaultValue: null,
    validate: validate ? [validateUploadEnded, validate] : validateUploadEnded,
  });
  const errorMessage = upload.error?.message ?? fieldState.error?.message;

  function uploadChosenFile({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) upload.mutate(file, { onSuccess: (media) => field.onChange(media.id) });
    // Otherwise choosing the same file again fires no change event.
    target.value = '';
  }

  return (
    <FormControl error={Boolean(errorMessage)} required={isRequired}>
      <FormLabel htmlFor={id}>{label}</FormLabel>
      <input
        ref={fileInputRef}
        id={id}
        type="file"
        hidden
        accept={MEDIA_KINDS[kind].accept}
        onChange={uploadChosenFile}
      />
      <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
        {field.value && kind === 'image' && (
          <Box component="img" src={`/media/${field.value}`} alt="" sx={previewStyle} />
        )}
        {field.value && kind === 'video' && (
          <Box component="video" src={`/media/${field.value}`} controls sx={previewStyle} />
        )}
        <Button
          variant="outlined"
          startIcon={<Upload size={16} />}
          loading={upload.isPending}
          onClick={() => fileInputRef.current?.click()}
        >
          {field.value ? 'Replace' : 'Upload'}
        </Button>
        {field.value && (
          <Button color="error" onClick={() => field.onChange(null)}>
            Remove
          </Button>
        )}
      </Stack>
      <FormHelperText>
        <InputHelperText
          error={errorMessage}
          helperText={`${MEDIA_KINDS[kind].formats}, up to ${MAX_UPLOAD_MEGABYTES} MB`}
        />
      </FormHelperText>
    </FormControl>
  );
}
