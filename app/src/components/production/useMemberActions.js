import { idsOf } from '@portal/rules/production/steps.js';
import { useNavigation } from '@react-navigation/native';
import {
  ArrowRightLeft,
  Box,
  CalendarDays,
  CirclePause,
  CirclePlay,
  Layers,
  QrCode,
  Trash2,
  Truck,
} from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembersWrite } from '../../hooks/production/useMembers';
import { useProjectAbilities } from '../../hooks/production/useProjectAbilities';
import { useHasScreen } from '../../hooks/useScreens';
import { showError, showToast } from '../../libs/toast';
import { askReason } from '../dialogs';
import { printLabels } from '../shipments/printing';
import { isFreeToPlan, PutOnTruckSheet } from '../shipments/PutOnTruckSheet';
import { someMembers } from './memberTexts';
import { PlanSheet } from './PlanSheet';
import { chooseStage, putOnHold, takeOffHold } from './stageActions';

/**
 * Everything that can be done to some members, for a selection and for a member's own screen: `actionsFor`
 * gives menu entries, and `sheets` must be drawn. `onDone` runs after a change.
 */
export function useMemberActions(store, onDone) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectId = store.project?.id;
  const can = useProjectAbilities(store.project);
  const hasModel = useHasScreen('Model') && Boolean(store.project?.modelFileKey);
  const retirement = useMembersWrite(projectId, 'retire');
  const restoration = useMembersWrite(projectId, 'restore');
  const [planning, setPlanning] = useState(null);
  const [loading, setLoading] = useState(null);
  const finish = (changed) => changed && onDone?.();

  async function retire(members) {
    const [name, memberIds] = [someMembers(members), idsOf(members)];
    const reason = await askReason({
      title: t('members.retireQuestion', { name }),
      message: t('members.retireHint'),
      confirmLabel: t('members.retire'),
      optional: true,
      danger: true,
    });
    if (reason === null) return;
    await retirement.mutateAsync({ memberIds, reason });
    showToast(t('members.retiredToast', { name }), { undo: () => restoration.mutateAsync({ memberIds }) });
    finish(true);
  }

  function actionsFor(members) {
    const held = members.filter((member) => member.held);
    const unshipped = members.filter((member) => member.stage !== 'shipped');
    const partOf = (some) => (some.length < members.length ? someMembers(some) : undefined);
    const target =
      members.length === 1
        ? { memberId: members[0].id }
        : { memberIds: idsOf(members), title: someMembers(members) };
    return [
      can.writeField &&
        (unshipped.length > 0 || can.liftHolds) && {
          icon: ArrowRightLeft,
          label: t('members.changeStage'),
          onPress: () => chooseStage(store, members, onDone),
        },
      can.writeField && {
        icon: CirclePause,
        label: t('members.hold'),
        onPress: () => putOnHold(store, members).then(finish),
      },
      can.liftHolds &&
        held.length > 0 && {
          icon: CirclePlay,
          label: t('members.lift'),
          hint: partOf(held),
          onPress: () => takeOffHold(store, held).then(finish),
        },
      can.manageProduction &&
        members.some(isFreeToPlan) && {
          icon: Truck,
          label: t('shipments.putOnTruck'),
          onPress: () => setLoading(members),
        },
      (can.writeField || can.manageProduction) && {
        icon: QrCode,
        label: t('shipments.print.labels'),
        onPress: () => printLabels(store.project, members),
      },
      hasModel && {
        icon: Box,
        label: t('members.showIn3d'),
        onPress: () => navigation.navigate('Model', { projectId, ...target }),
      },
      can.manageProduction && {
        icon: Layers,
        label: t('members.setPhase'),
        onPress: () => setPlanning({ members, field: 'phase' }),
      },
      can.manageProduction && {
        icon: CalendarDays,
        label: t('members.setDate'),
        onPress: () => setPlanning({ members, field: 'plannedShipDate' }),
      },
      can.manageProduction &&
        unshipped.length > 0 && {
          icon: Trash2,
          label: t('members.retire'),
          hint: partOf(unshipped),
          danger: true,
          onPress: () => retire(unshipped).catch(showError),
        },
    ].filter(Boolean);
  }

  const sheets = (
    <>
      {planning && (
        <PlanSheet store={store} {...planning} onDone={onDone} onClose={() => setPlanning(null)} />
      )}
      {loading && (
        <PutOnTruckSheet
          projectId={projectId}
          members={loading}
          onDone={onDone}
          onClose={() => setLoading(null)}
        />
      )}
    </>
  );
  return { actionsFor, sheets };
}
