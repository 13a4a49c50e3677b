import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ScoreRing } from '../../components/ScoreRing';
import { useLanguage } from '../../contexts/LanguageContext';
import { layout } from '../../utils/layout';
import { CoachMarkdown } from './CoachMarkdown';

interface ScoreCardProps {
  score: number;
  max: number;
  feedback: string;
}

export function ScoreCard({ score, max, feedback }: ScoreCardProps) {
  const { t } = useTranslation();
  const { formatFraction } = useLanguage();
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('coach.score', { score: formatFraction(score, max) })}
      >
        <ScoreRing score={score} max={max} />
      </View>
      <View style={[layout.fill, styles.feedback]}>
        <CoachMarkdown text={feedback} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  feedback: { alignSelf: 'center' },
});
