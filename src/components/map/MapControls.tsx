import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';

const ZOOM_FACTOR = 2;

interface MapControlsProps {
  /** Without it there are no zoom buttons. */
  onZoom?: (factor: number) => void;
  onRecenter: () => void;
}

export const MapControls = memo(function MapControls({
  onZoom,
  onRecenter,
}: MapControlsProps): ReactElement {
  return (
    <>
      {onZoom && (
        <>
          <IconButton isFloating icon={Plus} label="Zoom in" onPress={() => onZoom(ZOOM_FACTOR)} />
          <IconButton
            isFloating
            icon={Minus}
            label="Zoom out"
            onPress={() => onZoom(1 / ZOOM_FACTOR)}
          />
        </>
      )}
      <IconButton
        isFloating
        icon={LocateFixed}
        color="brand"
        label="Recenter"
        onPress={onRecenter}
      />
    </>
  );
});
