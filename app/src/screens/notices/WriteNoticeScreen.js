import { MAX_TITLE } from '@portal/rules/notices/schemas.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AudienceField } from '../../components/alerts/AudienceField';
import { AttachmentsField } from '../../components/attachments/AttachmentsField';
import { Button } from '../../components/Button';
import { DraftNote } from '../../components/form/DraftNote';
import { FormError } from '../../components/form/FormError';
import { TextField } from '../../components/form/TextField';
import { Inline } from '../../components/Inline';
import { BodyField } from '../../components/notices/BodyField';
import { NoticeOptions } from '../../components/notices/NoticeOptions';
import { NoticePreview } from '../../components/notices/NoticePreview';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { noticeFormSchema, noticeFormValues } from '../../helpers/notices/noticeForm';
import { useSaveNotice } from '../../hooks/notices/useAuthoring';
import { useNotice } from '../../hooks/notices/useNotices';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../libs/toast';

function NoticeForm({ notice, title, navigation }) {
  const { t } = useTranslation();
  const save = useSaveNotice();
  const asDraft = useRef(false);
  const [previewed, setPreviewed] = useState(null);
  const published = notice?.status === 'published';

  const form = useForm({
    schema: noticeFormSchema,
    defaultValues: noticeFormValues(notice),
    draftKey: `notice/${notice?.id ?? 'new'}`,
    errorFields: { publish_time_past: 'publishTime', file_not_yours: 'attachments' },
    async onSubmit(values) {
      const saved = await save.mutateAsync({ ...values, id: notice?.id, draft: asDraft.current });
      showToast(published ? t('common.saved') : t(`notices.write.done.${saved.status}`));
      navigation[notice ? 'popTo' : 'replace']('Notice', { noticeId: saved.id });
    },
  });

  async function submit(draft) {
    asDraft.current = draft;
    await form.submit();
    setPreviewed(null);
  }

  async function preview() {
    Keyboard.dismiss();
    if (await form.trigger()) setPreviewed(form.getValues());
    // Goes to the first fault, and makes each clear as it is put right. It can send nothing.
    else await form.handleSubmit(() => {})();
  }

  const footer = (
    <>
      <FormError form={form} />
      <Inline>
        {!published && (
          <Button
            grow
            variant="neutral"
            title={t('notices.write.saveDraft')}
            loading={form.submitting && !previewed}
            onPress={() => submit(true)}
          />
        )}
        <Button grow title={t('notices.write.preview')} onPress={preview} />
      </Inline>
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <DraftNote form={form} />
      <TextField form={form} name="title" label={t('notices.write.title')} maxLength={MAX_TITLE} />
      <BodyField form={form} name="body" label={t('notices.write.body')} />
      <AttachmentsField form={form} name="attachments" />
      <AudienceField form={form} />
      <NoticeOptions form={form} published={published} />
      {previewed && (
        <NoticePreview
          values={previewed}
          published={published}
          sending={form.submitting}
          onSend={() => submit(false)}
          onClose={() => setPreviewed(null)}
        />
      )}
    </Screen>
  );
}

export default function WriteNoticeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const noticeId = route.params?.noticeId;
  const query = useNotice(noticeId);
  const title = noticeId ? t('notices.write.editTitle') : t('notices.write.newTitle');
  if (noticeId && !query.data) {
    return (
      <Screen title={title}>
        <QueryState query={query} />
      </Screen>
    );
  }
  return <NoticeForm key={noticeId} notice={query.data} title={title} navigation={navigation} />;
}
