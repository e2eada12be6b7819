import { Camera, MapView } from '@rnmapbox/maps';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MapViewProps } from '../map';

export function MapboxMap({ lat, lng, onLoad }: MapViewProps): ReactNode {
  return (
    <MapView style={StyleSheet.absoluteFill} onDidFinishLoadingMap={onLoad}>
      <Camera
        defaultSettings={{ centerCoordinate: [lng, lat], zoomLevel: 15 }}
      />
    </MapView>
  );
}
