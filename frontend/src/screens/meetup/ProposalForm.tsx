import type { Connection } from '@carrel/common/entities/connection';
import type { Position } from '@carrel/common/rules/grid';
import type { Venue } from '@carrel/common/venues';
import { useState } from 'react';
import { OriginBanner } from './OriginBanner';
import { ProposalDialog } from './ProposalDialog';
import { useSearchOrigin } from './useSearchOrigin';
import { VenueList } from './VenueList';

interface ProposalFormProps {
  connection: Connection;
  visibleArea: Position | null;
}

export function ProposalForm({ connection, visibleArea }: ProposalFormProps) {
  const origin = useSearchOrigin(connection, visibleArea);
  const [venue, setVenue] = useState<Venue | null>(null);
  return (
    <>
      <OriginBanner connectionId={connection.id} origin={origin} />
      {origin.position && <VenueList origin={origin.position} onSelect={setVenue} />}
      {venue && (
        <ProposalDialog connectionId={connection.id} venue={venue} onClose={() => setVenue(null)} />
      )}
    </>
  );
}
