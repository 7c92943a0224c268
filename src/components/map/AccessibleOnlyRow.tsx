import Accessibility from 'lucide-react-native/icons/accessibility';
import { memo, type ReactElement } from 'react';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useAccessibleOnly } from '@/hooks/map/useAccessibleOnly';

export const AccessibleOnlyRow = memo(function AccessibleOnlyRow({
  subtitle,
}: {
  subtitle?: string;
}): ReactElement {
  const [isOn, setIsOn] = useAccessibleOnly();
  return (
    <ToggleRow
      icon={Accessibility}
      title="Accessible only"
      subtitle={subtitle}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
});
