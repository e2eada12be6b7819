import {
  Camera,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from '@rnmapbox/maps';
import Constants from 'expo-constants';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/theme/theme';
import type { MapViewProps } from '../map';

const ZOOM_LEVEL = 15;
const PIN_TIP_ANCHOR = { x: 0.5, y: 1 };

/** False until the SDK has its access token, and forever when none is configured. */
function useIsMapboxConfigured(): boolean {
  const [isConfigured, setIsConfigured] = useState(false);
  useEffect(() => {
    const accessToken = Constants.expoConfig?.extra?.mapboxAccessToken;
    if (!accessToken) return;
    // On Android, setTelemetryEnabled creates a map view, which needs the token.
    void setAccessToken(accessToken).then(() => {
      setTelemetryEnabled(false);
      setIsConfigured(true);
    });
  }, []);
  return isConfigured;
}

/** A fixed map with a pin. Mapbox's terms require its logo and attribution, which are on by default. */
export function MapboxMap({ lat, lng, onLoad }: MapViewProps): ReactNode {
  const { dark, palette } = useAppTheme();
  if (!useIsMapboxConfigured()) return null;
  const coordinate = [lng, lat];
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={dark ? StyleURL.Dark : StyleURL.Street}
      // Android's SurfaceView ignores the opacity and rounded corners of its parent.
      surfaceView={false}
      scaleBarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onDidFinishLoadingMap={onLoad}
    >
      <Camera
        centerCoordinate={coordinate}
        zoomLevel={ZOOM_LEVEL}
        animationMode="none"
      />
      <MarkerView coordinate={coordinate} anchor={PIN_TIP_ANCHOR}>
        <View>
          <MapPin size={36} color={palette.surface} fill={palette.accent} />
        </View>
      </MarkerView>
    </MapView>
  );
}
