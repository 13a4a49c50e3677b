import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';

/** States who wrote the feedback: the model's own label, or the general disclaimer. */
export function ModelNote({ modelLabel }: { modelLabel: string | null }) {
  const { t } = useTranslation();
  return <Tag icon="information-circle-outline" label={modelLabel ?? t('coach.disclaimer')} />;
}
