import { skipMatchEndpoint, type Match } from '@carrel/common/api/matches';
import { getAllGoals, getSharedGoals } from '@carrel/common/goals';
import { scoreBreakdownSchema } from '@carrel/common/rules/matchScore';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConnectButton } from '../../components/ConnectButton';
import { GoalTags } from '../../components/GoalTags';
import { PersonRow } from '../../components/PersonRow';
import { SafetyMenu } from '../../components/SafetyMenu';
import { ScoreRing } from '../../components/ScoreRing';
import { VerificationTag } from '../../components/VerificationTag';
import { useAccount } from '../../contexts/AccountContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { isolateLeftToRight, joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';

const SCORE_PARTS = scoreBreakdownSchema.keyof().options;

export function MatchCard({
  match: { card, score, breakdown },
  onSkipped,
}: {
  match: Match;
  onSkipped: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profile } = useAccount();
  const { formatNumber } = useLanguage();
  const { showError } = useToast();
  const skip = useEndpointMutation(skipMatchEndpoint, { onSuccess: onSkipped, onError: showError });
  const details = [t(`roles.${card.role}`), card.universityName];
  const description = card.interests || card.about;
  const scoreReasons = SCORE_PARTS.filter((part) => breakdown[part] > 0).map(
    (part) =>
      `${t(`matches.reason.${part}`)}\u00a0${isolateLeftToRight(`+${formatNumber(breakdown[part])}`)}`,
  );

  return (
    <Card testID="match-card" style={styles.card}>
      <AppPressable
        label={joinDetails([card.pseudonym, ...details, t('matches.score', { score })])}
        onPress={() => navigation.navigate('Person', { userId: card.userId })}
      >
        <PersonRow avatar={card.avatar} name={card.pseudonym} details={details}>
          <ScoreRing score={score} />
        </PersonRow>
      </AppPressable>
      <VerificationTag method={card.verificationMethod} />
      {description !== '' && (
        <AppText isUserText numberOfLines={3}>
          {description}
        </AppText>
      )}
      <GoalTags goals={getAllGoals(card)} sharedGoals={getSharedGoals(profile, card)} />
      <AppText variant="caption" tone="muted">
        {joinDetails(scoreReasons)}
      </AppText>
      <View style={styles.actions}>
        <View style={layout.fill}>
          <ButtonRow>
            <ActionButton
              variant="quiet"
              label={t('matches.skip')}
              isBusy={skip.isPending}
              onPress={() => skip.mutate({ userId: card.userId })}
            />
            <ConnectButton person={card} />
          </ButtonRow>
        </View>
        <SafetyMenu userId={card.userId} name={card.pseudonym} onBlocked={onSkipped} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  actions: { flexDirection: 'row', alignItems: 'center', marginEnd: -12 },
});
