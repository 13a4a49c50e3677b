import {
  getPartnerId,
  getRevealFlagName,
  isRevealUnlocked,
  type Connection,
} from '@carrel/common/entities/connection';
import { REVEAL_MESSAGE_COUNT } from '@carrel/common/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { useLanguage } from '../../contexts/LanguageContext';
import { useSession } from '../../contexts/SessionContext';
import { useLiveRegion } from '../../hooks/useLiveRegion';
import { layout } from '../../utils/layout';
import { SPACING } from '../../utils/theme';
import { RevealDialog, type RevealStage } from './RevealDialog';

const CAPTION_KEYS = {
  idle: 'reveal.progress',
  waiting: 'common.waiting',
  invited: 'reveal.invited',
} as const;

function getStage(connection: Connection, userId: string): RevealStage {
  if (connection[getRevealFlagName(connection, userId)]) return 'waiting';
  return connection[getRevealFlagName(connection, getPartnerId(connection, userId))]
    ? 'invited'
    : 'idle';
}

/** The progress towards the reveal, and its button. */
export function RevealStrip({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const { formatFraction } = useLanguage();
  const stage = getStage(connection, useSession().userId);
  const liveRegionProps = useLiveRegion(stage === 'idle' ? undefined : t(CAPTION_KEYS[stage]));
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const count = Math.min(connection.messageCount, REVEAL_MESSAGE_COUNT);

  return (
    <View style={styles.strip}>
      <View style={styles.progress}>
        <View style={layout.row}>
          <AppText
            variant="caption"
            tone={stage === 'idle' ? 'muted' : 'accent'}
            {...liveRegionProps}
            style={layout.fill}
          >
            {t(CAPTION_KEYS[stage])}
          </AppText>
          <AppText testID="reveal-progress" variant="detailBold">
            {formatFraction(count, REVEAL_MESSAGE_COUNT)}
          </AppText>
        </View>
        <ProgressBar label={t('reveal.progress')} value={count} max={REVEAL_MESSAGE_COUNT} />
      </View>
      <ActionButton
        label={t('reveal.action')}
        isDisabled={!isRevealUnlocked(connection)}
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
      />
      {isDialogOpen && (
        <RevealDialog
          connection={connection}
          stage={stage}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  progress: { flex: 1, minWidth: 140, gap: SPACING.xs },
  button: { minHeight: 44 },
});
