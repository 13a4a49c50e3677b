import { getGridId, type Position } from '@carrel/common/rules/grid';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker, MapView as MapViewAdapter, MapViewHandle } from '../../types/mapView';
import { ClusterMarker, OwnMarker, PinMarker } from './MapMarkers';
import { MapOverlay } from './MapOverlay';
import { MiniCard } from './MiniCard';
import { PinListPanel } from './PinListPanel';
import { spreadPin } from './spreadPin';
import type { PinsQuery } from './usePins';

const MAP_INSETS = { top: 96, bottom: 72 };

/** A list without `userIds` shows everyone. */
type Panel = { kind: 'card'; userId: string } | { kind: 'list'; userIds?: string[] };

interface PinMapProps {
  MapView: MapViewAdapter;
  position: Position;
  radiusKm: number;
  query: PinsQuery;
  filterBar: ReactNode;
}

export function PinMap({ MapView, position, radiusKm, query, filterBar }: PinMapProps) {
  const mapRef = useRef<MapViewHandle>(null);
  const [panel, setPanel] = useState<Panel | null>(null);
  const closePanel = () => setPanel(null);
  const pins = query.data ?? [];
  const selectedPin = pins.find(
    ({ card }) => panel?.kind === 'card' && card.userId === panel.userId,
  );

  const markers = pins.map((pin) => ({
    id: pin.card.userId,
    position: spreadPin(pin.cell, pin.card.userId),
    content: (
      <PinMarker
        card={pin.card}
        isSelected={pin === selectedPin}
        onPress={() => setPanel({ kind: 'card', userId: pin.card.userId })}
      />
    ),
  }));

  /** Zooming cannot tell apart people who share a cell, so they open as a list. */
  function openCluster(members: MapMarker[]) {
    const userIds = members.map((member) => member.id);
    const memberPins = pins.filter(({ card }) => userIds.includes(card.userId));
    const cellCount = new Set(memberPins.map((pin) => getGridId(pin.cell))).size;
    if (cellCount === 1) setPanel({ kind: 'list', userIds });
    else mapRef.current?.fitPositions(members.map((member) => member.position));
  }

  function renderPanel() {
    if (selectedPin) return <MiniCard pin={selectedPin} onClose={closePanel} />;
    if (panel?.kind === 'list')
      return <PinListPanel query={query} userIds={panel.userIds} onClose={closePanel} />;
    return (
      <MapOverlay mapRef={mapRef} query={query} onOpenList={() => setPanel({ kind: 'list' })} />
    );
  }

  return (
    <View style={styles.container}>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          ref={mapRef}
          ownMarker={{ position, content: <OwnMarker /> }}
          radiusKm={radiusKm}
          markers={markers}
          renderCluster={(members) => (
            <ClusterMarker count={members.length} onPress={() => openCluster(members)} />
          )}
          insets={MAP_INSETS}
          onBackgroundPress={closePanel}
        />
      </View>
      {filterBar}
      <View style={styles.panelArea}>{renderPanel()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingTop: 4, overflow: 'hidden' },
  panelArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
