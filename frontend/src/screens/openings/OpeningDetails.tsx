import type { OpeningView } from '@carrel/common/api/openings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FoldingSection } from '../../components/FoldingSection';
import { OpeningSummary } from './OpeningSummary';

interface OpeningDetailsProps {
  opening: OpeningView;
  isInitiallyOpen: boolean;
}

export function OpeningDetails({ opening, isInitiallyOpen }: OpeningDetailsProps) {
  const { t } = useTranslation();
  const { description, questions, application } = opening;
  return (
    <>
      <OpeningSummary opening={opening} />
      <FoldingSection title={t('openings.description')} isInitiallyOpen={isInitiallyOpen}>
        <AppText isUserText>{description}</AppText>
      </FoldingSection>
      {questions.length > 0 && (
        <FoldingSection title={t('openings.questions')} isInitiallyOpen={isInitiallyOpen}>
          <QuestionList questions={questions} answers={application?.answers} />
        </FoldingSection>
      )}
    </>
  );
}

interface QuestionListProps {
  questions: string[];
  answers?: string[];
}

export function QuestionList({ questions, answers }: QuestionListProps) {
  return questions.map((question, index) => (
    <View key={index}>
      <AppText
        isUserText
        variant={answers ? 'detailBold' : 'body'}
        tone={answers ? 'muted' : 'text'}
      >
        {question}
      </AppText>
      {answers && <AppText isUserText>{answers[index]}</AppText>}
    </View>
  ));
}
