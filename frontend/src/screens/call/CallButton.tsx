import type { Connection } from '@carrel/common/entities/connection';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { CallDialog } from './CallDialog';

export function CallButton({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="call-outline"
        label={t('call.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <CallDialog connection={connection} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
