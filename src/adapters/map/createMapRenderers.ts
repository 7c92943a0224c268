import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { GoogleMapRenderer } from './GoogleMapRenderer';
import type { MapRenderers } from './mapRenderers';
import { SvgMapRenderer } from './SvgMapRenderer';

export function createMapRenderers(): MapRenderers {
  // Mounting Google's map without a key crashes the app. app.config.ts sets this.
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
  return { OnlineRenderer: hasKey ? GoogleMapRenderer : null, OfflineRenderer: SvgMapRenderer };
}
