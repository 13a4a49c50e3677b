import type { Identity } from '@carrel/common/entities/identity';
import type { PersonCard } from '@carrel/common/entities/profile';
import type { GoalId } from '@carrel/common/goals';
import { NATIVE_LANGUAGE_NAMES } from '@carrel/common/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../utils/formatters';
import { layout } from '../utils/layout';
import { AppText } from './AppText';
import { FoldingSection } from './FoldingSection';
import { GoalTags } from './GoalTags';
import { PersonaAvatar } from './PersonaAvatar';
import { VerificationTag } from './VerificationTag';

interface PersonDetailsProps {
  card: PersonCard;
  identity?: Identity | null;
  sharedGoals?: GoalId[];
}

export function PersonHeading({ card, identity }: PersonDetailsProps) {
  const { t } = useTranslation();
  return (
    <View style={layout.centered}>
      <PersonaAvatar avatar={card.avatar} photoUrl={identity?.photoUrl} size={96} />
      <AppText variant="title" isCentered>
        {identity?.realName || card.pseudonym}
      </AppText>
      <AppText variant="detail" tone="muted" isCentered>
        {joinDetails([
          t(`roles.${card.role}`),
          card.universityName,
          NATIVE_LANGUAGE_NAMES[card.language],
        ])}
      </AppText>
      <View>
        <VerificationTag method={card.verificationMethod} />
      </View>
    </View>
  );
}

/** A whole card, as another member sees it. */
export function PersonDetails({ card, identity, sharedGoals }: PersonDetailsProps) {
  const { t } = useTranslation();
  const { role, goals, about, expertise, interests } = card;
  return (
    <>
      <PersonHeading card={card} identity={identity} />
      {role !== 'student' && expertise.length > 0 && (
        <FoldingSection title={t(`mentoring.expertise.${role}`)}>
          <GoalTags goals={expertise} sharedGoals={sharedGoals} />
        </FoldingSection>
      )}
      {role !== 'student' && interests !== '' && (
        <FoldingSection title={t(`mentoring.interests.${role}`)}>
          <AppText isUserText>{interests}</AppText>
        </FoldingSection>
      )}
      {goals.length > 0 && (
        <FoldingSection title={t('profile.goals')}>
          <GoalTags goals={goals} sharedGoals={sharedGoals} />
        </FoldingSection>
      )}
      {about !== '' && (
        <FoldingSection title={t('profile.about')}>
          <AppText isUserText>{about}</AppText>
        </FoldingSection>
      )}
    </>
  );
}
