import { Download, Upload } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { QueryState } from '../../components/QueryState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { RowProblems } from '../../components/tables/RowProblems';
import { Toggle } from '../../components/Toggle';
import { errorText } from '../../helpers/errors';
import { formatDate, formatNumber } from '../../helpers/format';
import {
  saveLessonTemplate,
  useImportLessons,
  useLessonPlan,
  useRepeatLessons,
} from '../../hooks/lessons/useLessons';
import { pickDocuments } from '../../libs/documentPicker';
import { showError, showToast } from '../../libs/toast';

function Refusal({ error }) {
  if (!error) return null;
  return error.details?.problems ? (
    <RowProblems {...error.details} />
  ) : (
    <Banner tone="danger" message={errorText(error)} />
  );
}

export default function LessonPlanScreen() {
  const { t } = useTranslation();
  const query = useLessonPlan();
  const setRepeat = useRepeatLessons();
  const upload = useImportLessons();

  async function importList() {
    const [file] = await pickDocuments();
    if (file) upload.mutate(file, { onSuccess: () => showToast(t('lessons.imported')) });
  }

  return (
    <Screen
      title={t('lessons.plan')}
      onRefresh={query.refetch}
      footer={
        <Button icon={Upload} title={t('lessons.import')} loading={upload.isPending} onPress={importList} />
      }
    >
      <Refusal error={upload.error} />
      <QueryState query={query}>
        {({ count, lastDate, repeat }) => (
          <RowGroup>
            <Row title={t('lessons.count')} value={formatNumber(count)} />
            <Row title={t('lessons.lastDate')} value={formatDate(lastDate)} />
            <Toggle
              label={t('lessons.repeat')}
              value={repeat}
              onChange={(value) => setRepeat.mutate(value, { onError: showError })}
            />
          </RowGroup>
        )}
      </QueryState>
      <RowGroup note={t('lessons.templateHint')}>
        <Row
          icon={Download}
          title={t('lessons.template')}
          onPress={() => saveLessonTemplate().catch(showError)}
        />
      </RowGroup>
    </Screen>
  );
}
