import { useNavigation } from '@react-navigation/native';
import { FileText } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { formatDate, joinParts } from '../../helpers/format';
import { Pill } from '../Pill';
import { Row } from '../Row';

export function DrawingRow({ drawing: { id, drawingNo, revision, issuedOn, isLatest } }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Row
      icon={FileText}
      tone={isLatest ? 'accent' : 'neutral'}
      title={drawingNo}
      subtitle={joinParts(t('field.rev', { revision }), formatDate(issuedOn))}
      status={isLatest ? <Pill tone="success" label={t('field.latest')} /> : undefined}
      chevron
      onPress={() => navigate('Drawing', { drawingId: id })}
    />
  );
}
