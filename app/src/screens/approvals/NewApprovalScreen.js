import { requestOf, TYPES } from '@portal/rules/approvals/schemas.js';
import { attachmentsInput } from '@portal/rules/common/files.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveFields } from '../../components/approvals/LeaveFields';
import { LineField } from '../../components/approvals/LineField';
import { EMPTY_ITEM, MaterialFields } from '../../components/approvals/MaterialFields';
import { AttachmentsField } from '../../components/attachments/AttachmentsField';
import { DraftNote } from '../../components/form/DraftNote';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { useSubmitApproval } from '../../hooks/approvals/useApprovals';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../libs/toast';

function DraftFields({ form }) {
  const { t } = useTranslation();
  return <TextField form={form} name="fields.body" label={t('approvals.body')} multiline />;
}

const FORMS = {
  material: { Fields: MaterialFields, fields: { projectId: null, items: [EMPTY_ITEM] } },
  leave: { Fields: LeaveFields, fields: { startDate: null, endDate: null, halfDay: false, reason: '' } },
  draft: { Fields: DraftFields, fields: { body: '' } },
};

function ApprovalForm({ type, navigation }) {
  const { t } = useTranslation();
  const submit = useSubmitApproval();
  const { Fields, fields } = FORMS[type];
  const title = type === 'leave' ? t('approvals.annualLeave') : '';

  const form = useForm({
    schema: useMemo(() => requestOf(type).extend({ attachmentKeys: attachmentsInput }), [type]),
    defaultValues: { type, title, fields, approverIds: [], attachmentKeys: [] },
    draftKey: `approval/${type}`,
    async onSubmit(values) {
      const { id, steps } = await submit.mutateAsync(values);
      showToast(t('approvals.sentTo', { name: steps[0].approverName }));
      navigation.replace('Approval', { approvalId: id });
    },
  });

  return (
    <Screen
      title={t(`approvals.type.${type}`)}
      footer={<SubmitButton form={form} title={t('approvals.submit')} />}
    >
      <DraftNote form={form} />
      <TextField form={form} name="title" label={t('approvals.subject')} />
      <Fields form={form} />
      <LineField form={form} name="approverIds" />
      <AttachmentsField form={form} name="attachmentKeys" />
    </Screen>
  );
}

export default function NewApprovalScreen({ navigation, route }) {
  const type = TYPES.includes(route.params?.type) ? route.params.type : 'draft';
  return <ApprovalForm key={type} type={type} navigation={navigation} />;
}
