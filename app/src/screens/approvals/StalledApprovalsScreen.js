import { Stamp } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TYPE_LOOKS } from '../../components/approvals/looks';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { formatAgo, joinParts } from '../../helpers/format';
import { useApprovalAction, useApprovers, useStalledSteps } from '../../hooks/approvals/useApprovals';
import { showError, showToast } from '../../libs/toast';

export default function StalledApprovalsScreen() {
  const { t } = useTranslation();
  const list = useStalledSteps();
  const approvers = useApprovers();
  const write = useApprovalAction();
  const [chosen, setChosen] = useState(null);

  const reassign = (approverId, { label }) =>
    write.mutate(
      { id: chosen.id, action: 'reassign', step: chosen.step, approverId },
      { onSuccess: () => showToast(t('approvals.sentTo', { name: label })), onError: showError },
    );

  return (
    <Screen title={t('approvals.stalled')} scroll={false}>
      <QueryList
        grouped
        query={list}
        keyExtractor={({ id, step }) => `${id}/${step}`}
        empty={{
          icon: Stamp,
          title: t('approvals.empty.stalled'),
          message: t('approvals.emptyHint.stalled'),
        }}
        renderItem={({ item }) => (
          <Row
            {...TYPE_LOOKS[item.type]}
            title={joinParts(t(`approvals.type.${item.type}`), item.requesterName)}
            subtitle={joinParts(
              t('approvals.step', { step: item.step }),
              item.approverName,
              formatAgo(item.createdAt),
            )}
            onPress={() => setChosen(item)}
          />
        )}
      />
      <ChoiceSheet
        {...approvers}
        visible={Boolean(chosen)}
        title={t('approvals.reassign')}
        onChange={reassign}
        onClose={() => setChosen(null)}
      />
    </Screen>
  );
}
