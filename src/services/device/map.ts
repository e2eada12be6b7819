import type { ComponentType } from 'react';

export interface MapViewProps {
  lat: number;
  lng: number;
  /** Called once the tiles are drawn; never called when they fail to load. */
  onLoad(): void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
