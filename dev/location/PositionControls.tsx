import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, radii } from '@/constants/tokens';
import { VENUE_SNAPSHOT } from '@/constants/venueSnapshot';
import { toLatLng } from '@/domain/routing';
import { moveSimulatedPosition, simulationStore } from './simulatedLocation';
import { useRouteWalker } from './useRouteWalker';

const PERMISSIONS = { Ask: 'undetermined', Allow: 'granted', Deny: 'denied' } as const;
const ACCURACIES_METERS = [8, 30, 90];
const POI_IDS = ['gate-main', 'lot-a', 'section-114', 'stand-paddock-grill', 'stand-infield-tacos'];
const POSITIONS = [
  ...VENUE_SNAPSHOT.pois.filter(({ id }) => POI_IDS.includes(id)),
  { name: 'Miles away', ...toLatLng(VENUE_SNAPSHOT.bounds.southWest, { x: -15_000, y: -12_000 }) },
];
const MOVES = {
  North: { x: 0, y: 25 },
  South: { x: 0, y: -25 },
  West: { x: -25, y: 0 },
  East: { x: 25, y: 0 },
};

/** A tab at the screen's edge that opens the controls of the simulated location. */
export function PositionControls({
  hasDeviceLocation,
}: {
  hasDeviceLocation: boolean;
}): ReactElement | null {
  const { isEnabled, hasControls, permission, hasSignal, fix } = useStore(simulationStore);
  const [isOpen, setIsOpen] = useState(false);
  const [isWalking, setIsWalking] = useState(false);
  useRouteWalker(isWalking);
  if (!hasControls) return null;

  return (
    <View pointerEvents="box-none" style={styles.container}>
      <Pressable
        role="button"
        aria-label="Position controls"
        hitSlop={10}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.tab}
      >
        <LocateFixed size={14} color={colors.inverse} />
      </Pressable>
      {isOpen && (
        <View style={styles.panel}>
          <OptionRow title="Permission">
            {Object.entries(PERMISSIONS).map(([label, value]) => (
              <Option
                key={label}
                label={label}
                isOn={isEnabled && permission === value}
                onPress={() => simulationStore.setState({ isEnabled: true, permission: value })}
              />
            ))}
            {hasDeviceLocation && (
              <Option
                label="Real GPS"
                isOn={!isEnabled}
                onPress={() => simulationStore.setState({ isEnabled: false })}
              />
            )}
          </OptionRow>
          <OptionRow title="Position">
            {POSITIONS.map((position) => (
              <Option
                key={position.name}
                label={position.name}
                isOn={position.lat === fix.lat && position.lng === fix.lng}
                onPress={() => moveSimulatedPosition(position)}
              />
            ))}
          </OptionRow>
          <OptionRow title="Move">
            {Object.entries(MOVES).map(([label, offset]) => (
              <Option
                key={label}
                label={label}
                onPress={() => moveSimulatedPosition(toLatLng(fix, offset))}
              />
            ))}
            <Option
              label="Walk the route"
              isOn={isWalking}
              onPress={() => setIsWalking(!isWalking)}
            />
          </OptionRow>
          <OptionRow title="Accuracy">
            {ACCURACIES_METERS.map((accuracyMeters) => (
              <Option
                key={accuracyMeters}
                label={`${accuracyMeters} m`}
                isOn={fix.accuracyMeters === accuracyMeters}
                onPress={() => simulationStore.setState({ fix: { ...fix, accuracyMeters } })}
              />
            ))}
            <Option
              label="No signal"
              isOn={!hasSignal}
              onPress={() => simulationStore.setState({ hasSignal: !hasSignal })}
            />
          </OptionRow>
        </View>
      )}
    </View>
  );
}

function OptionRow({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Text style={[styles.text, styles.title]}>{title}</Text>
      {children}
    </View>
  );
}

function Option({
  label,
  isOn,
  onPress,
}: {
  label: string;
  isOn?: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.option, { backgroundColor: isOn ? colors.brand : colors.secondary }]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 12,
    top: '32%',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 4,
  },
  tab: {
    paddingVertical: 14,
    paddingHorizontal: 2,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: colors.secondary,
    opacity: 0.7,
  },
  panel: {
    flex: 1,
    gap: 8,
    padding: 12,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { width: '100%', fontWeight: '700' },
  option: { paddingVertical: 8, paddingHorizontal: 10, borderRadius: 8 },
  text: { color: colors.inverse, fontSize: 12 },
});
