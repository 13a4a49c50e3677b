import type { OpeningView } from '@carrel/common/api/openings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GoalTags } from '../../components/GoalTags';
import { PersonRow } from '../../components/PersonRow';
import { Tag } from '../../components/Tag';
import { useAccount } from '../../contexts/AccountContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';

const TAG_PROPS_BY_STATE = {
  pending: { tone: 'accent', icon: 'time-outline' },
  accepted: { tone: 'success', icon: 'checkmark-circle' },
  closed: { tone: 'muted', icon: 'remove-circle-outline' },
  withdrawn: { tone: 'muted', icon: 'close-circle-outline' },
} as const;

/** The seats and deadline as one line, and the tag for the viewer's application or applicants. */
export function useOpeningStatus(opening: OpeningView) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const { isOpen, freeSeatCount, deadline, application, pendingCount } = opening;
  const availability = isOpen
    ? joinDetails([
        t('openings.seatsLeft', { count: freeSeatCount }),
        t('openings.applyBy', { date: formatDate(new Date(deadline), 'dateTime') }),
      ])
    : t('openings.closed');

  function getTagProps() {
    if (pendingCount) {
      const label = t('openings.applicantCount', { total: pendingCount });
      return { label, tone: 'accent', icon: 'people' } as const;
    }
    if (!application) return null;
    const label = t(`openings.states.${application.state}`);
    return { label, ...TAG_PROPS_BY_STATE[application.state] };
  }

  return { availability, tagProps: getTagProps() };
}

interface OpeningSummaryProps {
  opening: OpeningView;
  /** The layout for a list: a smaller title, and the first lines of the description. */
  isPreview?: boolean;
}

export function OpeningSummary({ opening, isPreview }: OpeningSummaryProps) {
  const { profile } = useAccount();
  const { availability, tagProps } = useOpeningStatus(opening);
  const tone = isPreview && !opening.isOpen ? 'muted' : 'text';
  return (
    <View style={layout.tightStack}>
      {tagProps && <Tag {...tagProps} />}
      <AppText isUserText variant={isPreview ? 'name' : 'title'} tone={tone}>
        {opening.title}
      </AppText>
      {isPreview && (
        <AppText isUserText tone={tone} numberOfLines={3}>
          {opening.description}
        </AppText>
      )}
      <AppText variant="detail" tone="muted">
        {availability}
      </AppText>
      <GoalTags
        goals={opening.goals}
        sharedGoals={profile.role === 'student' ? profile.goals : []}
      />
    </View>
  );
}

export function ProfessorRow({ professor }: Pick<OpeningView, 'professor'>) {
  const { t } = useTranslation();
  return (
    <PersonRow
      avatar={professor.avatar}
      name={professor.pseudonym}
      details={[t('roles.professor'), professor.universityName]}
    />
  );
}
