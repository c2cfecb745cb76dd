import { CircleCheck, Download, FileUp } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProjectsField } from '../../components/accounts/ProjectsField';
import { StaffPreview } from '../../components/accounts/StaffPreview';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormError } from '../../components/form/FormError';
import { Inline } from '../../components/Inline';
import { Loading } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { errorText } from '../../helpers/errors';
import {
  useImportStaff,
  useShareFirstCodes,
  useStaffPreview,
  useUploadStaffList,
} from '../../hooks/accounts/useStaffImport';
import { useForm } from '../../hooks/useForm';
import { pickDocuments } from '../../libs/documentPicker';
import { showError } from '../../libs/toast';

function Previewing({ file, onPick, onImported }) {
  const { t } = useTranslation();
  const [choices, setChoices] = useState({});
  const query = useStaffPreview(file.key, choices);
  const apply = useImportStaff();
  const preview = query.data;
  const form = useForm({
    defaultValues: { projectIds: [] },
    async onSubmit({ projectIds }) {
      try {
        onImported(
          await apply.mutateAsync({ fileKey: file.key, choices, digest: preview.digest, projectIds }),
        );
      } catch (error) {
        // Without an answer the import may have happened, and the same request again will find out.
        if (error.status > 0) query.refetch();
        throw error;
      }
    },
  });
  const isReady =
    preview?.problemCount === 0 && !query.isFetching && preview.summary.added + preview.summary.changed > 0;

  const footer = (
    <>
      <FormError form={form} />
      <Inline>
        <Button variant="secondary" title={t('accounts.staff.another')} onPress={onPick} />
        <Button
          grow
          title={t('accounts.staff.apply')}
          disabled={!isReady}
          loading={form.submitting}
          onPress={form.submit}
        />
      </Inline>
    </>
  );

  return (
    <Screen title={t('accounts.staff.title')} subtitle={file.name} footer={footer}>
      {query.error && (
        <Banner
          tone="danger"
          message={errorText(query.error)}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      )}
      {query.isPending && <Loading />}
      {preview && (
        <StaffPreview preview={preview} choices={choices} onChoose={setChoices}>
          {preview.summary.added > 0 && <ProjectsField form={form} hint={t('accounts.staff.projectsHint')} />}
        </StaffPreview>
      )}
    </Screen>
  );
}

export default function StaffImportScreen() {
  const { t } = useTranslation();
  const upload = useUploadStaffList();
  const share = useShareFirstCodes();
  const [imported, setImported] = useState(null);

  async function pick() {
    const [file] = await pickDocuments();
    if (!file) return;
    setImported(null);
    upload.mutate(file);
  }
  const onPick = () => pick().catch(showError);

  if (upload.data && !imported)
    return <Previewing key={upload.data.key} file={upload.data} onPick={onPick} onImported={setImported} />;

  const footer = (
    <>
      <Button
        variant={imported ? 'primary' : 'link'}
        icon={Download}
        title={t('accounts.staff.codes')}
        loading={share.isPending}
        onPress={() => share.mutate(undefined, { onError: showError })}
      />
      {!imported && <Button title={t('accounts.staff.choose')} loading={upload.isPending} onPress={onPick} />}
    </>
  );

  return (
    <Screen title={t('accounts.staff.title')} footer={footer}>
      {upload.error && <Banner tone="danger" message={errorText(upload.error)} />}
      {imported ? (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('accounts.staff.done', imported)}
          message={t('accounts.staff.doneHint')}
        />
      ) : (
        <EmptyState icon={FileUp} title={t('accounts.staff.menuHint')} message={t('accounts.staff.intro')} />
      )}
    </Screen>
  );
}
