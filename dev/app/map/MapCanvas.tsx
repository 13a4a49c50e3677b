import { useDebouncedValue } from '@carrel/frontend/src/hooks/useDebouncedValue';
import type { MapViewProps } from '@carrel/frontend/src/types/mapView';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BaseMap } from './BaseMap';
import {
  frameCircle,
  framePoints,
  isInView,
  moveCamera,
  toViewPoint,
  VIEW_CENTRE,
  type Size,
} from './camera';
import { CLUSTER_RADIUS_PIXELS, clusterMarkers } from './clusterMarkers';
import { MapLegend } from './MapLegend';
import { projectPosition, type Point } from './tiles';
import { useCamera } from './useCamera';
import { useMapGestures } from './useMapGestures';

// The base map is drawn larger than the view, transformed during a gesture and redrawn after it.
const OVERSCAN_FACTOR = 2;
const REDRAW_DELAY_MS = 80;
const FRAME_MARGIN_PIXELS = 16;
const CLUSTER_MARGIN_PIXELS = 90;

function getTransform({ x, y }: Point, scale = 1) {
  return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
}

export function MapCanvas({
  ref,
  ownMarker,
  radiusKm,
  markers,
  renderCluster,
  insets,
  onBackgroundPress,
  size,
}: MapViewProps & { size: Size }) {
  const getFrameSize = (margin: number): Size => ({
    width: size.width - 2 * margin,
    height: size.height - 2 * Math.max(margin, insets.top, insets.bottom) - CLUSTER_RADIUS_PIXELS,
  });
  const ownPoint = projectPosition(ownMarker.position);
  const homeCamera = frameCircle(ownPoint, radiusKm, getFrameSize(FRAME_MARGIN_PIXELS));
  const { camera, updateCamera, animateCamera } = useCamera(homeCamera);
  const drawnCamera = useDebouncedValue(camera, REDRAW_DELAY_MS);
  const viewRef = useRef<View>(null);
  const { gestureHandlers, isDragging } = useMapGestures(viewRef, updateCamera, onBackgroundPress);

  const [framedRadiusKm, setFramedRadiusKm] = useState(radiusKm);
  if (framedRadiusKm !== radiusKm) {
    setFramedRadiusKm(radiusKm);
    animateCamera(() => homeCamera);
  }

  useImperativeHandle(ref, () => ({
    recentre: () => animateCamera(() => homeCamera),
    zoomBy: (levelCount) =>
      animateCamera((current) => moveCamera(current, 2 ** levelCount, VIEW_CENTRE)),
    fitPositions: (positions) =>
      animateCamera((current) =>
        framePoints(current, positions.map(projectPosition), getFrameSize(CLUSTER_MARGIN_PIXELS)),
      ),
  }));

  function renderMarker(key: string, point: Point, content: ReactNode) {
    const viewPoint = toViewPoint(camera, point);
    if (!isInView(viewPoint, size, CLUSTER_RADIUS_PIXELS / 2)) return null;
    // Without `inert`, a browser would click the marker on which a drag started and ended.
    return (
      <View key={key} style={[styles.layer, getTransform(viewPoint), isDragging && styles.inert]}>
        {content}
      </View>
    );
  }

  const baseMapTransform = getTransform(
    toViewPoint(camera, drawnCamera),
    camera.scale / drawnCamera.scale,
  );
  return (
    <View {...gestureHandlers} ref={viewRef} testID="map" style={styles.canvas}>
      <View aria-hidden style={[styles.layer, styles.inert, baseMapTransform]}>
        <BaseMap
          camera={drawnCamera}
          width={size.width * OVERSCAN_FACTOR}
          height={size.height * OVERSCAN_FACTOR}
          ownPosition={ownMarker.position}
          radiusKm={radiusKm}
        />
      </View>
      {renderMarker('own-position', ownPoint, ownMarker.content)}
      {clusterMarkers(markers, drawnCamera.scale).map(({ point, members }) =>
        renderMarker(
          members[0].id,
          point,
          members.length > 1 ? renderCluster(members) : members[0].content,
        ),
      )}
      <MapLegend camera={camera} bottomInset={insets.bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Layers are centred and then translated, so a right-to-left layout does not mirror the map.
  canvas: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    // Otherwise a browser selects the labels on a drag and zooms the page on a pinch.
    userSelect: 'none',
    touchAction: 'none',
  },
  layer: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
});
