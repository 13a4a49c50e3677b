import type { Pin } from '@carrel/common/api/map';
import { getAllGoals, getSharedGoals } from '@carrel/common/goals';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ConnectButton } from '../../components/ConnectButton';
import { GoalTags } from '../../components/GoalTags';
import { IconButton } from '../../components/IconButton';
import { SafetyMenu } from '../../components/SafetyMenu';
import { VerificationTag } from '../../components/VerificationTag';
import { useAccount } from '../../contexts/AccountContext';
import { layout } from '../../utils/layout';
import { SPACING } from '../../utils/theme';
import { PersonLink } from './PersonLink';
import { SlidePanel } from './SlidePanel';

export function MiniCard({ pin, onClose }: { pin: Pin; onClose: () => void }) {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const { card, distanceKm } = pin;
  return (
    <SlidePanel label={card.pseudonym} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.row}>
          <View style={layout.fill}>
            <PersonLink card={card} distanceKm={distanceKm} />
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <VerificationTag method={card.verificationMethod} />
        <GoalTags goals={getAllGoals(card)} sharedGoals={getSharedGoals(profile, card)} />
        <View style={styles.row}>
          <View style={layout.fill}>
            <ConnectButton person={card} />
          </View>
          <SafetyMenu userId={card.userId} name={card.pseudonym} onBlocked={onClose} />
        </View>
      </ScrollView>
    </SlidePanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: SPACING.md, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -12 },
});
