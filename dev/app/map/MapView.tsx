import { snapToCell } from '@carrel/common/rules/grid';
import type { MapViewProps } from '@carrel/frontend/src/types/mapView';
import { layout } from '@carrel/frontend/src/utils/layout';
import { useEffect, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { stackAddresses } from '../stackAddresses';
import type { Size } from './camera';
import { MapCanvas } from './MapCanvas';
import { useMapColours } from './mapColours';

/** A schematic map over the tiles that dev/scripts/generate.ts cuts. */
export function MapView(props: MapViewProps) {
  const colours = useMapColours();
  const [size, setSize] = useState<Size | null>(null);

  // The seeded people gather around this position. If the request fails, they stay where they are.
  const { lat, lng } = snapToCell(props.ownMarker.position);
  useEffect(() => {
    const url = `${stackAddresses.functionsUrl}/setDeveloperPosition?lat=${lat}&lng=${lng}`;
    fetch(url, { method: 'POST' }).catch(() => undefined);
  }, [lat, lng]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A browser reports a size of zero while another screen is on top.
    if (nativeEvent.layout.width > 0) setSize(nativeEvent.layout);
  }

  return (
    <View style={[layout.fill, { backgroundColor: colours.land }]} onLayout={handleLayout}>
      {size && <MapCanvas {...props} size={size} />}
    </View>
  );
}
