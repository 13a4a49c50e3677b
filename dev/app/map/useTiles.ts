import { useQueries } from '@tanstack/react-query';
import { stackAddresses } from '../stackAddresses';
import type { Camera, Size } from './camera';
import { TILE_DIRECTORY, TILE_EXTENT, TILES_PER_SIDE, type Point, type TileFile } from './tiles';

export interface Place extends Point {
  name: string;
  population: number;
}

/** The indexes of the tiles that cover `length` world units around `centre`, along one axis. */
function listTileIndexes(centre: number, length: number): number[] {
  const first = Math.floor((centre - length / 2) * TILES_PER_SIDE);
  const last = Math.floor((centre + length / 2) * TILES_PER_SIDE);
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

async function fetchTile(column: number, row: number): Promise<TileFile> {
  const wrappedColumn = ((column % TILES_PER_SIDE) + TILES_PER_SIDE) % TILES_PER_SIDE;
  const url = `${stackAddresses.appUrl}/${TILE_DIRECTORY}/${wrappedColumn}-${row}.json`;
  return (await fetch(url)).json() as Promise<TileFile>;
}

function toViewCoordinates(tile: TileFile, column: number, row: number, camera: Camera) {
  const convertPoint = (x: number, y: number): Point => ({
    x: ((column + x / TILE_EXTENT) / TILES_PER_SIDE - camera.x) * camera.scale,
    y: ((row + y / TILE_EXTENT) / TILES_PER_SIDE - camera.y) * camera.scale,
  });
  return {
    id: `${column}-${row}`,
    seaRings: tile.seaRings.map((ring) => ring.map(([x, y]) => convertPoint(x, y))),
    places: tile.places.map(([name, x, y, population]): Place => ({
      name,
      population,
      ...convertPoint(x, y),
    })),
  };
}

/** The loaded tiles under a view of `size`, in pixels from its centre. */
export function useTiles(camera: Camera, size: Size) {
  const columns = listTileIndexes(camera.x, size.width / camera.scale);
  const rows = listTileIndexes(camera.y, size.height / camera.scale).filter(
    (row) => row >= 0 && row < TILES_PER_SIDE,
  );
  const results = useQueries({
    queries: columns.flatMap((column) =>
      rows.map((row) => ({
        queryKey: ['tile', column, row],
        queryFn: async () => ({ column, row, tile: await fetchTile(column, row) }),
        staleTime: Infinity,
      })),
    ),
  });
  return results.flatMap(({ data }) =>
    data ? [toViewCoordinates(data.tile, data.column, data.row, camera)] : [],
  );
}
