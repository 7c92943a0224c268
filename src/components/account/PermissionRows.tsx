import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocationPermission } from '@/hooks/map/useLocationPermission';
import { useNotificationPrimer } from '@/hooks/notifications/useNotificationPrimer';

/** Each row states the reason, so it leads straight to the system prompt, or to Settings after it. */
export function PermissionRows(): ReactElement {
  const location = useLocationPermission();
  const notifications = useNotificationPrimer();
  const openSettings = (): Promise<void> => Linking.openSettings();

  return (
    <RowGroup>
      <ListRow
        icon={MapPin}
        title="Location"
        subtitle={
          location.permission === 'disabled'
            ? 'Turned off for the whole phone'
            : 'Directions and finding your car'
        }
        trailing={location.permission && <StatusBadge isOn={location.permission === 'granted'} />}
        onPress={location.permission === 'undetermined' ? location.requestPermission : openSettings}
      />
      <ListRow
        icon={Bell}
        title="Notifications"
        subtitle="Orders, transfers and races"
        trailing={
          notifications.permission && <StatusBadge isOn={notifications.permission === 'granted'} />
        }
        onPress={
          notifications.permission === 'granted' ? openSettings : notifications.enableNotifications
        }
      />
    </RowGroup>
  );
}

function StatusBadge({ isOn }: { isOn: boolean }): ReactElement {
  return isOn ? <Badge tone="success" label="On" /> : <Badge tone="neutral" label="Off" />;
}
