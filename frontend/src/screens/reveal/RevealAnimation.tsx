import type { Connection } from '@carrel/common/entities/connection';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ErrorState } from '../../components/ErrorState';
import { FullScreenModal } from '../../components/FullScreenModal';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../contexts/AccountContext';
import { useInbox } from '../../contexts/InboxContext';
import { usePartner } from '../../hooks/usePartner';
import { announceToScreenReader } from '../../utils/announce';
import { joinDetails } from '../../utils/formatters';
import { SPACING } from '../../utils/theme';
import { useIsCallExpanded } from '../call/CallHost';
import { Confetti } from './Confetti';
import { FlipCard } from './FlipCard';

/** Plays at the reveal or on the next visit to the chat, but not over a full-screen call. */
export function RevealAnimation({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const { profile, identity } = useAccount();
  const partner = usePartner(connection);
  const { revealedAt } = connection;
  const lastReadAt = useInbox().readMarkers?.[connection.id]?.readAt;
  const [isUnseen, setIsUnseen] = useState(
    !revealedAt || (lastReadAt !== undefined && lastReadAt < revealedAt),
  );
  const isCallExpanded = useIsCallExpanded();
  const shouldPlay = isUnseen && !isCallExpanded;
  const revealedName = shouldPlay ? partner.identity?.realName : undefined;

  useEffect(() => {
    if (!revealedName) return;
    announceToScreenReader(joinDetails([t('systemMessages.revealed'), revealedName]));
    void notificationAsync(NotificationFeedbackType.Success);
  }, [revealedName, t]);

  if (!revealedAt || !shouldPlay || !partner.persona) return null;
  const closeAnimation = () => setIsUnseen(false);
  return (
    <FullScreenModal label={t('reveal.greeting')} onClose={closeAnimation}>
      <Screen
        title={null}
        footer={<ActionButton label={t('reveal.continue')} onPress={closeAnimation} />}
      >
        <View style={styles.stage}>
          {partner.identity && <Confetti />}
          <AppText role="heading" variant="display" isCentered>
            {t('reveal.greeting')}
          </AppText>
          <View style={styles.cards}>
            {/* Both cards wait for the partner's identity, so that they turn together. */}
            <FlipCard persona={profile} identity={partner.identity && identity} />
            <FlipCard persona={partner.persona} identity={partner.identity} />
          </View>
          {!partner.identity && partner.identityQuery.error && (
            <ErrorState
              error={partner.identityQuery.error}
              onRetry={partner.identityQuery.refetch}
            />
          )}
        </View>
      </Screen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, overflow: 'hidden' },
  cards: { flexDirection: 'row', gap: SPACING.md },
});
