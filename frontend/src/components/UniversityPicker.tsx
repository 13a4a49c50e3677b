import { searchUniversitiesEndpoint, type University } from '@carrel/common/api/universities';
import type { MemberRole } from '@carrel/common/entities/user';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useEndpointQuery } from '../hooks/useEndpoint';
import { joinDetails } from '../utils/formatters';
import { AppText } from './AppText';
import { ChoiceRow } from './ChoiceRow';
import { ContactLine } from './ContactLine';
import { QueryView } from './QueryView';
import { RowGroup } from './RowGroup';
import { TextField } from './TextField';

const SEARCH_DELAY_MS = 200;

/** Null means "no university"; undefined means that nothing is chosen yet. */
export type UniversityChoice = Pick<University, 'id' | 'name'> | null | undefined;

interface UniversityPickerProps {
  role: MemberRole;
  isSchoolAge: boolean;
  choice: UniversityChoice;
  onChange: (choice: UniversityChoice) => void;
}

export function UniversityPicker({ role, isSchoolAge, choice, onChange }: UniversityPickerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const search = useEndpointQuery(
    searchUniversitiesEndpoint,
    { query },
    { enabled: query !== '', placeholderData: keepPreviousData },
  );

  function renderResults({ universities }: { universities: University[] }) {
    if (universities.length === 0) {
      return (
        <>
          <AppText tone="muted">{t('profile.universityMissing')}</AppText>
          <ContactLine />
        </>
      );
    }
    return (
      <RowGroup>
        {universities.map((university) => (
          <ChoiceRow
            key={university.id}
            label={university.name}
            detail={joinDetails([university.id, university.countryCode])}
            isSelected={university.id === choice?.id}
            onPress={() => onChange(university)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      {(isSchoolAge || role === 'mentor') && (
        <RowGroup>
          <ChoiceRow
            label={t(isSchoolAge ? 'profile.stillAtSchool' : 'profile.notAffiliated')}
            isSelected={choice === null}
            onPress={() => onChange(null)}
          />
        </RowGroup>
      )}
      <TextField
        label={t('common.search')}
        hint={t('profile.universityHint')}
        value={text}
        onChangeText={setText}
        autoCorrect={false}
      />
      {query !== '' && <QueryView query={search}>{renderResults}</QueryView>}
      {query === '' && choice && (
        <RowGroup>
          <ChoiceRow label={choice.name} isSelected onPress={() => onChange(choice)} />
        </RowGroup>
      )}
    </>
  );
}
