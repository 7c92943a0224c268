import { Alert, Box } from '@mui/material';
import QrScanner from 'qr-scanner';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

/** A code counts as shown again only after it has been out of view for this long. */
const REPEAT_INTERVAL_MS = 3000;

export function CameraScanner({ onScan }: { onScan: (code: string) => void }): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const reportCode = useEffectEvent(onScan);

  useEffect(() => {
    if (!videoRef.current) return;
    let lastSighting = { code: '', time: 0 };

    function readFrame({ data: code }: QrScanner.ScanResult): void {
      const time = performance.now();
      const isRepeat = code === lastSighting.code && time - lastSighting.time < REPEAT_INTERVAL_MS;
      lastSighting = { code, time };
      if (code && !isRepeat) reportCode(code);
    }

    const scanner = new QrScanner(videoRef.current, readFrame, { maxScansPerSecond: 10 });
    scanner.start().catch(() => setHasFailed(true));
    return () => scanner.destroy();
  }, []);

  if (hasFailed) {
    return (
      <Alert severity="warning">
        The camera did not start. Allow it in the browser’s settings. It also needs an https
        address.
      </Alert>
    );
  }
  return (
    <Box
      component="video"
      ref={videoRef}
      aria-label="Camera view"
      sx={{
        width: '100%',
        height: 220,
        objectFit: 'cover',
        borderRadius: '16px',
        bgcolor: 'text.primary',
      }}
    />
  );
}
