import { bookSlotEndpoint } from '@carrel/common/api/officeHours';
import type { Connection } from '@carrel/common/entities/connection';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionGate } from '../../components/ConnectionGate';
import { EditorScreen } from '../../components/EditorScreen';
import { PersonRow } from '../../components/PersonRow';
import { QueryView } from '../../components/QueryView';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { usePartner } from '../../hooks/usePartner';
import { SlotPicker } from './SlotPicker';
import { useFreeSlots } from './useFreeSlots';

function BookSlotForm({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const { name, avatar, photoUrl, persona } = usePartner(connection);
  const slotsQuery = useFreeSlots(connection.id);
  const [selectedStartsAt, setSelectedStartsAt] = useState<number>();
  const selectedSlot = slotsQuery.data?.slots.find(({ startsAt }) => startsAt === selectedStartsAt);
  // After a refusal, the refetch removes a slot that someone else took.
  const book = useEndpointMutation(bookSlotEndpoint, { onError: () => void slotsQuery.refetch() });

  function bookSelectedSlot() {
    if (selectedSlot) book.mutate({ connectionId: connection.id, startsAt: selectedSlot.startsAt });
  }

  return (
    <EditorScreen
      title={t('officeHours.bookTitle')}
      saveLabel={t('officeHours.book')}
      hasChanges={false}
      isSaveDisabled={!selectedSlot}
      mutation={book}
      onSave={bookSelectedSlot}
    >
      <PersonRow
        avatar={avatar}
        photoUrl={photoUrl}
        name={name}
        details={[persona && t(`roles.${persona.role}`)]}
      />
      <QueryView query={slotsQuery}>
        {({ slots }) => (
          <SlotPicker
            slots={slots}
            selectedStartsAt={selectedStartsAt}
            onChange={setSelectedStartsAt}
          />
        )}
      </QueryView>
    </EditorScreen>
  );
}

export function BookSlotScreen() {
  const { connectionId } = useRouteParams<'BookSlot'>();
  return (
    <ConnectionGate connectionId={connectionId}>
      {(connection) => <BookSlotForm connection={connection} />}
    </ConnectionGate>
  );
}
