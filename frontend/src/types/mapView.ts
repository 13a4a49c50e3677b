import type { Position } from '@carrel/common/rules/grid';
import type { ComponentType, ReactNode, Ref } from 'react';

export interface MapMarker {
  id: string;
  position: Position;
  /** Drawn centred on `position`. It handles its own presses. */
  content: ReactNode;
}

export interface MapViewHandle {
  /** Frames the circle of `radiusKm` around `ownMarker`. */
  recentre(): void;
  /** One level doubles the scale; a negative `levelCount` zooms out. */
  zoomBy(levelCount: number): void;
  fitPositions(positions: Position[]): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  /** The viewer's position. It never joins a cluster. */
  ownMarker: Omit<MapMarker, 'id'>;
  /** The view draws this circle, and frames it at the start and whenever it changes. */
  radiusKm: number;
  markers: MapMarker[];
  /** Returns what to draw in place of two or more markers that would overlap. */
  renderCluster: (markers: MapMarker[]) => ReactNode;
  /** The heights that the app's controls cover. The scale and the credits stay clear of them. */
  insets: { top: number; bottom: number };
  onBackgroundPress: () => void;
}

/** Fills its parent with a map. The app draws the pins and the controls. */
export type MapView = ComponentType<MapViewProps>;
