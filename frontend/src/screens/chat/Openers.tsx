import { personCardEndpoint } from '@carrel/common/api/profiles';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { useAccount } from '../../contexts/AccountContext';
import { useEndpointQuery } from '../../hooks/useEndpoint';
import { getOpeners } from './openerTexts';

/** Three suggested first lines for an empty chat. */
export function Openers({
  partnerId,
  onSelect,
}: {
  partnerId: string;
  onSelect: (text: string) => void;
}) {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const { data: partner } = useEndpointQuery(personCardEndpoint, { userId: partnerId });
  if (!partner) return null;
  return (
    <ScrollView
      testID="openers"
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {getOpeners(t, profile, partner).map((text) => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, maxHeight: '50%' },
  content: { alignItems: 'flex-end', paddingHorizontal: 12 },
});
