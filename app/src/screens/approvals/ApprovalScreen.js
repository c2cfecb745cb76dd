import { canWithdraw, currentApprover } from '@portal/rules/approvals/line.js';
import { commentInput } from '@portal/rules/approvals/schemas.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApprovalCard } from '../../components/approvals/ApprovalCard';
import { LineSteps, RequestedThings } from '../../components/approvals/ApprovalContent';
import { AttachmentList } from '../../components/attachments/AttachmentList';
import { Button } from '../../components/Button';
import { confirm } from '../../components/dialogs';
import { TextField } from '../../components/form/TextField';
import { Inline } from '../../components/Inline';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useAbilities, useSession } from '../../hooks/accounts/useSession';
import { useApproval, useApprovalAction } from '../../hooks/approvals/useApprovals';
import { useForm } from '../../hooks/useForm';
import { showError, showToast } from '../../libs/toast';

/** None of these can be undone, so each asks first. */
function ActionButton({ approval, action, write, comment, onDone, ...button }) {
  const { t } = useTranslation();
  const label = t(`approvals.action.${action}`);

  async function act() {
    const question = { title: t(`approvals.ask.${action}`), message: approval.title, confirmLabel: label };
    if (!(await confirm({ ...question, danger: action !== 'approve' }))) return;
    try {
      await write.mutateAsync({ id: approval.id, action, comment });
      showToast(t(`approvals.done.${action}`));
      onDone?.();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Button
      title={label}
      loading={write.isPending && write.variables.action === action}
      onPress={act}
      {...button}
    />
  );
}

function Verdict({ approval, write }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: commentInput,
    defaultValues: { comment: '' },
    draftKey: `verdict/${approval.id}`,
  });
  const comment = useWatch({ control: form.control, name: 'comment' }).trim();
  const shared = { approval, write, comment, grow: true, onDone: form.draft.forget };
  return (
    <>
      <TextField
        form={form}
        name="comment"
        label={t('approvals.comment')}
        placeholder={t('approvals.commentHint')}
        maxLength={2000}
      />
      <Inline>
        <ActionButton {...shared} action="reject" variant="danger" disabled={!comment} />
        <ActionButton {...shared} action="approve" />
      </Inline>
    </>
  );
}

export default function ApprovalScreen({ route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { approve } = useAbilities();
  const query = useApproval(route.params.approvalId);
  const write = useApprovalAction();
  const approval = query.data;

  let footer;
  if (approval && approve && currentApprover(approval) === user.id) {
    footer = <Verdict key={approval.id} approval={approval} write={write} />;
  } else if (approval && approval.requesterId === user?.id && canWithdraw(approval)) {
    footer = <ActionButton approval={approval} write={write} action="withdraw" variant="neutral" />;
  }

  return (
    <Screen title={t('approvals.request')} onRefresh={query.refetch} footer={footer}>
      <QueryState query={query}>
        {() => (
          <>
            <ApprovalCard approval={approval} />
            <RequestedThings approval={approval} />
            <AttachmentList files={approval.attachments} />
            <LineSteps approval={approval} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
