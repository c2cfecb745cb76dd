import { STATUSES, TYPES } from '@portal/rules/approvals/schemas.js';
import { Plus, Stamp } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApprovalCard } from '../../components/approvals/ApprovalCard';
import { TYPE_LOOKS } from '../../components/approvals/looks';
import { Button } from '../../components/Button';
import { ChipBar } from '../../components/ChipBar';
import { showActions } from '../../components/dialogs';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useAbilities } from '../../hooks/accounts/useSession';
import { useApprovalList } from '../../hooks/approvals/useApprovals';
import { useHasScreen } from '../../hooks/useScreens';

const CHIPS = { inbox: ['pending', 'approved', 'rejected'], mine: ['all', ...STATUSES] };

export default function ApprovalListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { approve } = useAbilities();
  const canFile = useHasScreen('NewApproval');
  const asked = route.params?.box;
  const box = Object.keys(CHIPS).includes(asked) ? asked : approve ? 'inbox' : 'mine';
  const [chips, setChips] = useState({ inbox: 'pending', mine: 'all' });
  const chip = chips[box];
  const list = useApprovalList(box, chip === 'all' ? undefined : chip);

  const chooseType = () =>
    showActions({
      title: t('approvals.new'),
      actions: TYPES.map((type) => ({
        ...TYPE_LOOKS[type],
        label: t(`approvals.type.${type}`),
        onPress: () => navigation.navigate('NewApproval', { type }),
      })),
    });

  const top = (
    <>
      <Segments
        label={t('approvals.title')}
        options={Object.keys(CHIPS).map((value) => ({ value, label: t(`approvals.box.${value}`) }))}
        value={box}
        onChange={(value) => navigation.setParams({ box: value })}
      />
      <ChipBar
        options={CHIPS[box].map((value) => ({
          value,
          label: value === 'all' ? t('common.all') : t(`approvals.state.${value}`),
        }))}
        value={chip}
        onChange={(value) => setChips({ ...chips, [box]: value })}
      />
    </>
  );
  const emptyKey = chip === CHIPS[box][0] ? box : 'filtered';

  return (
    <Screen
      title={t('approvals.title')}
      top={top}
      scroll={false}
      footer={canFile && <Button icon={Plus} title={t('approvals.new')} onPress={chooseType} />}
    >
      <QueryList
        key={box + chip}
        query={list}
        empty={{
          icon: Stamp,
          title: t(`approvals.empty.${emptyKey}`),
          message: t(`approvals.emptyHint.${emptyKey}`),
        }}
        renderItem={({ item }) => (
          <ApprovalCard
            approval={item}
            onPress={() => navigation.navigate('Approval', { approvalId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
