import { Alert, Box, Button, ButtonBase, Dialog, Skeleton } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { fetchApi } from '../api/fetchApi';

const PREVIEW_HEIGHT = 200;

/** An <img> cannot send the bearer token, so the photo is fetched and inlined. */
async function fetchDataUrl(photoUrl: string): Promise<string> {
  const blob = await (await fetchApi(new Request(photoUrl))).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(String(reader.result)));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
}

export function RequestPhoto({ photoUrl }: { photoUrl: string }): ReactElement {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { data, isError, refetch } = useQuery({
    queryKey: ['requestPhoto', photoUrl],
    queryFn: () => fetchDataUrl(photoUrl),
    staleTime: 'static',
  });

  if (isError) {
    return (
      <Alert severity="warning" action={<Button onClick={() => refetch()}>Try again</Button>}>
        The photo did not load.
      </Alert>
    );
  }
  if (!data) return <Skeleton variant="rounded" width={266} height={PREVIEW_HEIGHT} />;
  return (
    <div>
      <ButtonBase focusRipple onClick={() => setIsEnlarged(true)} sx={{ maxWidth: '100%' }}>
        <Box
          component="img"
          src={data}
          alt="Visitor’s photo"
          sx={{
            height: PREVIEW_HEIGHT,
            maxWidth: '100%',
            objectFit: 'cover',
            borderRadius: '12px',
          }}
        />
      </ButtonBase>
      <Dialog open={isEnlarged} onClose={() => setIsEnlarged(false)} maxWidth="lg">
        <Box
          component="img"
          src={data}
          alt="Visitor’s photo, enlarged"
          sx={{ maxHeight: '78dvh', maxWidth: '100%', objectFit: 'contain', borderRadius: '12px' }}
        />
        <Button onClick={() => setIsEnlarged(false)}>Close</Button>
      </Dialog>
    </div>
  );
}
