import {
  APPLICANT_FILTERS,
  closeOpeningEndpoint,
  listApplicantsEndpoint,
  type ApplicantQuery,
  type OpeningView,
} from '@carrel/common/api/openings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ChipGroup } from '../../components/ChipGroup';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { layout } from '../../utils/layout';
import { ApplicantCard } from './ApplicantCard';
import { OpeningDetails } from './OpeningDetails';
import { OPENING_QUERY_ENDPOINTS, usePagedItems } from './openingQueries';
import { PagedCardList } from '../../components/PagedCardList';

const TEXT_KEYS_BY_STATE = {
  pending: { label: 'openings.applicants', empty: 'openings.noApplicants' },
  accepted: { label: 'openings.acceptedApplicants', empty: 'common.nothingYet' },
} as const;

export function ProfessorOpening({ opening }: { opening: OpeningView }) {
  const { t } = useTranslation();
  const [selectedState, setSelectedState] = useState<ApplicantQuery['state']>('pending');
  const state = opening.isOpen ? selectedState : 'accepted';
  const query = usePagedItems(listApplicantsEndpoint, { openingId: opening.id, state });

  const header = (
    <View style={layout.stack}>
      <OpeningDetails opening={opening} isInitiallyOpen={false} />
      {opening.isOpen && <CloseOpeningButton opening={opening} />}
      {opening.isOpen ? (
        <ChipGroup
          label={t('openings.applicants')}
          options={APPLICANT_FILTERS}
          value={state}
          getLabel={(option) => t(TEXT_KEYS_BY_STATE[option].label)}
          onChange={setSelectedState}
        />
      ) : (
        <Section caption={t(TEXT_KEYS_BY_STATE[state].label)} />
      )}
    </View>
  );
  return (
    <StackScreen title={t('openings.heading')} isScrollable={false}>
      <PagedCardList
        query={query}
        header={header}
        getKey={({ applicationId }) => applicationId}
        renderCard={(applicant) => <ApplicantCard opening={opening} applicant={applicant} />}
        emptyState={<EmptyState icon="people-outline" title={t(TEXT_KEYS_BY_STATE[state].empty)} />}
      />
    </StackScreen>
  );
}

function CloseOpeningButton({ opening }: { opening: OpeningView }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const closure = useEndpointMutation(closeOpeningEndpoint, {
    invalidates: OPENING_QUERY_ENDPOINTS,
    onSuccess: closeDialog,
  });
  return (
    <>
      <ActionButton
        variant="quiet"
        icon="lock-closed-outline"
        label={t('openings.close')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('openings.close')}
          message={t('openings.closeExplanation')}
          confirmLabel={t('openings.close')}
          mutation={closure}
          onConfirm={() => closure.mutate({ openingId: opening.id })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
