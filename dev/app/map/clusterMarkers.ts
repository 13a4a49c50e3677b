import type { Position } from '@carrel/common/rules/grid';
import { toViewPoint } from './camera';
import { projectPosition, type Point } from './tiles';

export const CLUSTER_RADIUS_PIXELS = 48;

interface Cluster<Marker> {
  point: Point;
  members: [Marker, ...Marker[]];
}

/** A cluster stays at its first member, so no two are nearer than CLUSTER_RADIUS_PIXELS. */
export function clusterMarkers<Marker extends { position: Position }>(
  markers: Marker[],
  scale: number,
): Cluster<Marker>[] {
  const clusters: Cluster<Marker>[] = [];
  for (const marker of markers) {
    const point = projectPosition(marker.position);
    const camera = { ...point, scale };
    const cluster = clusters.find((candidate) => {
      const { x, y } = toViewPoint(camera, candidate.point);
      return Math.hypot(x, y) < CLUSTER_RADIUS_PIXELS;
    });
    if (cluster) cluster.members.push(marker);
    else clusters.push({ point, members: [marker] });
  }
  return clusters;
}
