import { Button, Stack, Typography } from '@mui/material';
import { type ReactElement, useEffect, useState } from 'react';
import { formatSeat } from '../format/seat';
import { colors, tones } from '../theme/tokens';
import type { CheckInput, TicketCheck } from './useTicketChecks';
import { READY } from './verdict';
import { VERDICT_STYLES } from './verdictStyles';

/** Green clears itself, so that it cannot admit a next visitor whose scan did not register. */
const ADMIT_DISPLAY_MS = 5000;

interface VerdictPanelProps {
  check?: TicketCheck;
  onRetry: (input: CheckInput) => void;
}

export function VerdictPanel({ check, onRetry }: VerdictPanelProps): ReactElement {
  const [clearedCheck, setClearedCheck] = useState<TicketCheck>();
  useEffect(() => {
    if (check?.verdict.kind !== 'admit') return;
    const timer = setTimeout(() => setClearedCheck(check), ADMIT_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [check]);

  const shownCheck = check === clearedCheck ? undefined : check;
  const { kind, headline, reason, advice } = shownCheck?.verdict ?? READY;
  const { icon: Icon, tone, isFilled } = VERDICT_STYLES[kind];
  const { text, tint } = tones[tone];
  const ticket = shownCheck?.scan?.ticket;

  return (
    <Stack
      component="output"
      aria-label="Scan result"
      spacing={1.5}
      sx={{
        alignItems: 'center',
        justifyContent: 'center',
        textAlign: 'center',
        p: 4,
        borderRadius: '20px',
        color: isFilled ? colors.card : text,
        bgcolor: isFilled ? text : tint,
      }}
    >
      <Icon size={132} strokeWidth={1.75} />
      <Typography sx={{ fontSize: isFilled ? 88 : 56, lineHeight: 1.1, fontWeight: 700 }}>
        {headline}
      </Typography>
      {reason && (
        <Typography sx={{ fontSize: 32, lineHeight: 1.2, fontWeight: 700 }}>{reason}</Typography>
      )}
      {advice && <Typography sx={{ fontSize: 22, lineHeight: 1.3 }}>{advice}</Typography>}
      {ticket && (
        <Typography sx={{ fontSize: kind === 'admit' ? 28 : 17, lineHeight: 1.3, fontWeight: 500 }}>
          {formatSeat(ticket)}
          {ticket.isAccessible && ' · Accessible seating'}
        </Typography>
      )}
      {shownCheck && kind === 'not_checked' && (
        <Button
          variant="contained"
          color="warning"
          size="large"
          onClick={() => onRetry(shownCheck.input)}
          sx={{ minWidth: 200 }}
        >
          Try again
        </Button>
      )}
    </Stack>
  );
}
