import {
  listAppliedOpeningsEndpoint,
  listPostedOpeningsEndpoint,
  listRankedOpeningsEndpoint,
} from '@carrel/common/api/openings';
import { isAcceptingRequests } from '@carrel/common/rules/availability';
import { isVerifiedProfessor } from '@carrel/common/rules/openings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { useAccount } from '../../contexts/AccountContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { layout } from '../../utils/layout';
import { OpeningList } from './OpeningList';

const STUDENT_FILTERS = ['ranked', 'applied'] as const;

export function OpeningsSection() {
  return useAccount().profile.role === 'professor' ? <ProfessorOpenings /> : <StudentOpenings />;
}

function StudentOpenings() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof STUDENT_FILTERS)[number]>('ranked');
  return (
    <>
      <ChipGroup
        isScrollable
        label={t('matches.openings')}
        options={STUDENT_FILTERS}
        value={filter}
        getLabel={(option) => t(`openings.filters.${option}`)}
        onChange={setFilter}
      />
      {filter === 'ranked' && (
        <OpeningList
          endpoint={listRankedOpeningsEndpoint}
          emptyState={<EmptyState icon="flask-outline" title={t('openings.noOpenings')} />}
        />
      )}
      {filter === 'applied' && (
        <OpeningList
          endpoint={listAppliedOpeningsEndpoint}
          emptyState={
            <EmptyState icon="document-text-outline" title={t('common.nothingYet')}>
              <ActionButton label={t('openings.browse')} onPress={() => setFilter('ranked')} />
            </EmptyState>
          }
        />
      )}
    </>
  );
}

function ProfessorOpenings() {
  const { t } = useTranslation();
  return (
    <OpeningList
      endpoint={listPostedOpeningsEndpoint}
      header={<PostingActions />}
      emptyState={<EmptyState icon="flask-outline" title={t('openings.introduction')} />}
    />
  );
}

function PostingActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profile } = useAccount();
  if (!isVerifiedProfessor(profile)) {
    return (
      <ActionButton
        icon="shield-checkmark-outline"
        label={t('openings.verifyFirst')}
        onPress={() => navigation.navigate('Verification')}
      />
    );
  }
  return (
    <View style={layout.tightStack}>
      {!isAcceptingRequests(profile) && (
        <Banner icon="pause-circle-outline" message={t('openings.hidden')}>
          <ActionButton
            variant="outlined"
            label={t('mentoring.title')}
            onPress={() => navigation.navigate('Mentoring')}
          />
        </Banner>
      )}
      <ActionButton
        icon="add"
        label={t('openings.post')}
        onPress={() => navigation.navigate('PostOpening')}
      />
    </View>
  );
}
