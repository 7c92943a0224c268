import { getLocales } from 'expo-localization';
import type { MeasurementSystem } from '@/domain/map/formatDistance';

export interface Locale {
  getMeasurementSystem(): MeasurementSystem;
}

export const expoLocale: Locale = {
  getMeasurementSystem: () => getLocales()[0].measurementSystem ?? 'us',
};
