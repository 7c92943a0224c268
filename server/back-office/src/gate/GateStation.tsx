import { Box, Button, Stack, Typography } from '@mui/material';
import { Camera, CameraOff, Search } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useStore } from 'react-admin';
import type { Schemas } from '../api/types';
import { formatDate } from '../format/venueTime';
import type { Poi } from '../hooks/usePois';
import { CameraScanner } from './CameraScanner';
import { RecentChecks } from './RecentChecks';
import { TicketLookupDialog } from './TicketLookupDialog';
import { useScannerInput } from './useScannerInput';
import { useTicketChecks } from './useTicketChecks';
import { VerdictPanel } from './VerdictPanel';

interface GateStationProps {
  event: Schemas['Event'];
  gate: Poi;
  onChangeGate: () => void;
}

export function GateStation({ event, gate, onChangeGate }: GateStationProps): ReactElement {
  const { checks, checkTicket, undoAdmission } = useTicketChecks({
    eventId: event.id,
    gatePoiId: gate.id,
  });
  const [isCameraOn, setIsCameraOn] = useStore('gate.isCameraOn', false);
  const [isLookupOpen, setIsLookupOpen] = useState(false);
  const scanCode = (code: string): void => void checkTicket({ code });
  useScannerInput(scanCode, !isLookupOpen);
  const [latestCheck] = checks;

  return (
    <Box
      sx={{
        flex: 1,
        display: 'grid',
        gap: 2,
        gridTemplate: { xs: 'minmax(440px, 1fr) auto / 1fr', md: '1fr / 1fr 320px' },
      }}
    >
      <VerdictPanel check={latestCheck} onRetry={checkTicket} />
      <Stack spacing={1.5}>
        <Stack direction="row" sx={{ alignItems: 'center' }}>
          <Box sx={{ flex: 1 }}>
            <Typography variant="h3" component="p">
              {event.name}
            </Typography>
            <Typography variant="body2" color="textSecondary">
              {formatDate(event.startsAt)}
            </Typography>
          </Box>
          <Button onClick={onChangeGate}>Change</Button>
        </Stack>
        <Button
          variant="outlined"
          size="large"
          startIcon={<Search size={18} />}
          onClick={() => setIsLookupOpen(true)}
        >
          Look up by email
        </Button>
        <Button
          variant="outlined"
          size="large"
          startIcon={isCameraOn ? <CameraOff size={18} /> : <Camera size={18} />}
          onClick={() => setIsCameraOn(!isCameraOn)}
        >
          {isCameraOn ? 'Turn camera off' : 'Scan with camera'}
        </Button>
        {isCameraOn && !isLookupOpen && <CameraScanner onScan={scanCode} />}
        <RecentChecks checks={checks} onUndo={undoAdmission} />
      </Stack>
      {isLookupOpen && (
        <TicketLookupDialog
          eventId={event.id}
          onAdmit={(ticketId) => checkTicket({ ticketId })}
          onClose={() => setIsLookupOpen(false)}
        />
      )}
    </Box>
  );
}
