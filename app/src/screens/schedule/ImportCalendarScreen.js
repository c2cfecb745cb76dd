import { EVERYONE } from '@portal/rules/common/audience.js';
import { eventAudienceSchema } from '@portal/rules/schedule/events.js';
import { CalendarDays, FileUp, Trash2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AudienceField } from '../../components/alerts/AudienceField';
import { Banner } from '../../components/Banner';
import { confirm } from '../../components/dialogs';
import { SubmitButton } from '../../components/form/SubmitButton';
import { ToggleField } from '../../components/form/ToggleField';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatBytes, formatDay, joinParts } from '../../helpers/format';
import { useImportFile, useImports, useRemoveImport } from '../../hooks/schedule/useEvents';
import { useForm } from '../../hooks/useForm';
import { pickDocuments } from '../../libs/documentPicker';
import { showError } from '../../libs/toast';

function Imported() {
  const { t } = useTranslation();
  const { data } = useImports();
  const remove = useRemoveImport();

  async function askAndRemove(name) {
    const question = {
      title: t('schedule.import.remove', { name }),
      message: t('schedule.import.removeHint'),
    };
    if (await confirm({ ...question, confirmLabel: t('common.remove'), danger: true }))
      remove.mutate(name, { onError: showError });
  }

  return (
    <RowGroup label={t('schedule.import.list')}>
      {data?.items.map(({ name, events, updatedAt }) => (
        <Row
          key={name}
          icon={CalendarDays}
          tone="info"
          title={name}
          subtitle={joinParts(t('schedule.import.events', { count: events }), formatDay(updatedAt))}
          after={
            <IconButton
              icon={Trash2}
              color="muted"
              label={t('schedule.import.remove', { name })}
              onPress={() => askAndRemove(name)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

export default function ImportCalendarScreen() {
  const { t } = useTranslation();
  const [file, setFile] = useState(null);
  const upload = useImportFile();
  const result = upload.data;
  const form = useForm({
    schema: eventAudienceSchema,
    defaultValues: { ...EVERYONE, dayOff: false },
    async onSubmit(audience) {
      await upload.mutateAsync({ ...audience, dayOff: form.getValues('dayOff'), file });
      setFile(null);
    },
  });

  async function choose() {
    const [picked] = await pickDocuments();
    if (!picked) return;
    upload.reset();
    setFile(picked);
  }

  return (
    <Screen
      title={t('schedule.import.title')}
      footer={<SubmitButton form={form} title={t('schedule.import.action')} disabled={!file} />}
    >
      {result ? (
        <Banner
          tone="success"
          title={t('schedule.import.done', { name: result.name })}
          message={[
            t('schedule.import.counts', result),
            result.privateCount > 0 && t('schedule.import.private', { count: result.privateCount }),
          ]
            .filter(Boolean)
            .join(' ')}
        />
      ) : (
        <Text color="muted">{t('schedule.import.about')}</Text>
      )}
      <RowGroup>
        <Row
          icon={FileUp}
          title={file?.name ?? t('schedule.import.choose')}
          subtitle={file?.size && formatBytes(file.size)}
          onPress={() => choose().catch(showError)}
        />
      </RowGroup>
      <ToggleField
        form={form}
        name="dayOff"
        label={t('schedule.import.daysOff')}
        hint={t('schedule.import.daysOffHint')}
      />
      <AudienceField form={form} />
      <Imported />
    </Screen>
  );
}
