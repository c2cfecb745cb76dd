import { useTranslation } from 'react-i18next';
import { Pill } from '../Pill';

export function StagePill({ stage, ...props }) {
  const { t } = useTranslation();
  return <Pill label={t(`stages.${stage}`)} tone={stage} {...props} />;
}
