import { MB } from '@portal/rules/common/files.js';
import { namesInFile } from '@portal/rules/field/names.js';
import { drawingInput, MAX_DRAWING_BYTES } from '@portal/rules/field/schemas.js';
import { FilePlus, FileText, X } from 'lucide-react-native';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { FieldPair } from '../../components/form/FieldPair';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Inline } from '../../components/Inline';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { errorText } from '../../helpers/errors';
import { formatBytes, joinParts } from '../../helpers/format';
import { useDrawingUpload } from '../../hooks/field/useDrawings';
import { useCompanyToday } from '../../hooks/production/useProjectStore';
import { useForm } from '../../hooks/useForm';
import { pickDocuments } from '../../libs/documentPicker';
import { showError, showToast } from '../../libs/toast';

const limitMb = MAX_DRAWING_BYTES / MB;
const schema = z.object({ sheets: z.array(drawingInput.extend({ file: z.any() })) });

function SheetCard({ form, index, file, problem, progress, onRemove }) {
  const { t } = useTranslation();
  const part = (key) => ({ form, name: `sheets.${index}.${key}`, label: t(`field.${key}`) });
  return (
    <Card>
      <Inline>
        <Text variant="strong" style={styles.name}>
          {joinParts(file.name, formatBytes(file.size))}
        </Text>
        <IconButton
          icon={X}
          label={t('attachments.remove', { name: file.name })}
          disabled={form.submitting}
          onPress={onRemove}
        />
      </Inline>
      <FieldPair
        first={<TextField {...part('drawingNo')} autoCapitalize="characters" />}
        second={<TextField {...part('revision')} autoCapitalize="characters" />}
      />
      <DateField {...part('issuedOn')} max={useCompanyToday()} />
      {progress !== undefined && <ProgressBar value={progress} label={file.name} />}
      {problem && (
        <Text role="alert" variant="caption" color="danger">
          {errorText(problem)}
        </Text>
      )}
    </Card>
  );
}

export default function UploadDrawingsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const today = useCompanyToday();
  const { upload, sending } = useDrawingUpload(projectId);
  const [problems, setProblems] = useState({});

  // Each file stands alone: those that are refused stay in the form with the reason.
  async function onSubmit({ sheets }) {
    const failed = {};
    setProblems({});
    for (const { file, ...names } of sheets) {
      try {
        if (file.size > MAX_DRAWING_BYTES)
          failed[file.uri] = { code: 'file_too_large', details: { limitMb } };
        else await upload(file, names);
      } catch (error) {
        failed[file.uri] = error;
      }
    }
    const left = sheets.filter(({ file }) => failed[file.uri]);
    const count = sheets.length - left.length;
    if (left.length === 0) {
      showToast(t('field.drawingsUploaded', { count }));
      return navigation.popTo('Drawings', { projectId });
    }
    replace(left);
    setProblems(failed);
    throw new Error(t('field.drawingsLeft', { count: left.length }));
  }

  const form = useForm({ schema, defaultValues: { sheets: [] }, onSubmit });
  const { fields, append, remove, replace } = useFieldArray({ control: form.control, name: 'sheets' });
  useLeaveGuard(form);

  async function choose() {
    const files = await pickDocuments({ types: 'application/pdf', multiple: true });
    const sheets = files.map((file) => ({ ...namesInFile(file.name), issuedOn: today, file }));
    append(sheets, { shouldFocus: false });
  }

  const isEmpty = fields.length === 0;
  const chooser = (variant) => (
    <Button
      variant={variant}
      icon={FilePlus}
      title={t('field.choosePdfs')}
      disabled={form.submitting}
      onPress={() => choose().catch(showError)}
    />
  );

  return (
    <Screen
      title={t('field.uploadDrawings')}
      footer={
        isEmpty ? (
          chooser('primary')
        ) : (
          <SubmitButton form={form} title={t('field.upload', { count: fields.length })} />
        )
      }
    >
      {isEmpty && (
        <EmptyState
          icon={FileText}
          title={t('field.uploadTitle')}
          message={t('field.uploadHint', { limitMb })}
        />
      )}
      {fields.map(({ id, file }, index) => (
        <SheetCard
          key={id}
          {...{ form, index, file }}
          problem={problems[file.uri]}
          progress={sending?.uri === file.uri ? sending.progress : undefined}
          onRemove={() => remove(index)}
        />
      ))}
      {!isEmpty && chooser('secondary')}
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
