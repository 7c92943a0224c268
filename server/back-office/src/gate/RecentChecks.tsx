import { Box, Button, Card, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { formatSeat } from '../format/seat';
import { useAction } from '../hooks/useAction';
import { tones } from '../theme/tokens';
import type { TicketCheck } from './useTicketChecks';
import type { Verdict } from './verdict';
import { VERDICT_STYLES } from './verdictStyles';

interface RecentChecksProps {
  checks: TicketCheck[];
  onUndo: (scanId: string) => Promise<void>;
}

function getSummary({ kind, headline, reason = headline }: Verdict): string {
  if (kind === 'admit') return 'Admitted';
  return kind === 'refuse' ? reason : headline;
}

export function RecentChecks({ checks, onUndo }: RecentChecksProps): ReactElement {
  const undo = useAction(onUndo);
  return (
    <Card
      component="section"
      aria-label="Recent scans"
      sx={{ flex: '1 1 0', minHeight: 200, overflowY: 'auto', py: 2, pl: 2, pr: 1 }}
    >
      <Typography variant="overline" component="h2">
        Recent scans
      </Typography>
      {checks.length === 0 && (
        <Typography color="textSecondary" sx={{ mt: 1 }}>
          Scans appear here, with undo.
        </Typography>
      )}
      {checks.map(({ id, verdict, scan }) => {
        const { icon: Icon, tone } = VERDICT_STYLES[verdict.kind];
        const isAdmitted = verdict.kind === 'admit';
        return (
          <Stack
            key={id}
            direction="row"
            spacing={1.25}
            sx={{ alignItems: 'center', minHeight: 56, py: 0.5 }}
          >
            <Icon size={22} color={tones[tone].text} />
            <Box sx={{ flex: 1 }}>
              <Typography variant="subtitle1" component="p">
                {getSummary(verdict)}
              </Typography>
              {scan?.ticket && (
                <Typography variant="caption" component="p" color="textSecondary">
                  {formatSeat(scan.ticket)}
                </Typography>
              )}
            </Box>
            {isAdmitted && scan && (
              <Button
                loading={undo.isPending && undo.variables === scan.id}
                onClick={() => undo.mutate(scan.id)}
              >
                Undo
              </Button>
            )}
          </Stack>
        );
      })}
    </Card>
  );
}
