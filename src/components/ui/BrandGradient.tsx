import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/tokens';

/** Fills its parent, behind the parent's later children. */
export function BrandGradient(): ReactElement {
  return (
    <LinearGradient
      colors={[colors.brandDeep, colors.brand]}
      locations={[0, 0.5]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
