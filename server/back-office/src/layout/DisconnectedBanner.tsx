import { Alert } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { WifiOff } from 'lucide-react';
import { type ReactElement, useEffect } from 'react';
import { useLogoutIfAccessDenied } from 'react-admin';
import { staffMemberQuery } from '../auth/useStaffMember';

const HEARTBEAT_INTERVAL_MS = 4000;

/** Shown above every screen. Its heartbeat also ends a session whose staff access has ended. */
export function DisconnectedBanner(): ReactElement | null {
  const { error } = useQuery({ ...staffMemberQuery, refetchInterval: HEARTBEAT_INTERVAL_MS });
  const logOutIfAccessDenied = useLogoutIfAccessDenied();

  useEffect(() => {
    if (error) void logOutIfAccessDenied(error);
  }, [error, logOutIfAccessDenied]);

  if (!error) return null;
  return (
    <Alert
      severity="warning"
      square
      icon={<WifiOff size={20} />}
      sx={{ position: 'sticky', top: 0, zIndex: 'appBar', px: 3 }}
    >
      <strong>Disconnected.</strong> This screen may be out of date, and changes cannot be saved.
      Reconnecting…
    </Alert>
  );
}
