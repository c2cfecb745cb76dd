import { statusRankOf } from '@portal/rules/production/departure.js';
import { SHIPMENT_STATUSES } from '@portal/rules/production/inputs.js';
import { hasLeft } from '@portal/rules/production/loading.js';
import { useNavigation } from '@react-navigation/native';
import { ArrowRight, CircleCheck, CircleMinus, Info, Pencil, Trash2, Undo2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjectAbilities } from '../../hooks/production/useProjectAbilities';
import { showError, showToast } from '../../libs/toast';
import {
  cancelLoad,
  changeLoad,
  changeStatus,
  scanOnto,
  unload,
} from '../../sync/production/shipmentChanges';
import { askReason, confirm, showActions } from '../dialogs';
import { loadName, memberFacts, pieceName } from '../production/memberTexts';
import { chooseStage } from '../production/stageActions';
import { DepartureSheet } from './DepartureSheet';
import { warningText } from './shipmentTexts';

/** What this person can do to a load and its members. `sheet` must be drawn. */
export function useLoadActions(store, load) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const can = useProjectAbilities(store.project);
  const [departingAs, setDepartingAs] = useState(null);
  const isOpen = !hasLeft(load);
  const place = { projectId: load.projectId, shipmentId: load.id };
  const name = loadName(load.loadNo);

  async function send(change, { canUndo } = {}) {
    setDepartingAs(null);
    const undo = await changeStatus(store, load, change);
    showToast(t('shipments.nowStatus', { load: name, status: change.status }), canUndo && { undo });
  }

  async function moveTo(status) {
    if (statusRankOf(status) > statusRankOf(load.status)) {
      return isOpen && hasLeft({ status }) ? setDepartingAs(status) : send({ status }, { canUndo: true });
    }
    const reason = await askReason({
      title: t('shipments.backTo', { status }),
      message: !isOpen && !hasLeft({ status }) && t('shipments.reversalHint', { count: load.members.length }),
      confirmLabel: t('members.moveBack'),
    });
    return reason && send({ status, reason });
  }

  async function cancel() {
    const question = {
      title: t('shipments.cancelQuestion', { load: name }),
      message: t('shipments.cancelHint'),
    };
    const labels = { confirmLabel: t('shipments.cancel'), cancelLabel: t('shipments.keep') };
    if (!(await confirm({ ...question, ...labels, danger: true }))) return;
    await cancelLoad(store, load);
    navigation.goBack();
  }

  const statusAction = (status) => {
    const isBack = statusRankOf(status) < statusRankOf(load.status);
    const label = t(isBack ? 'shipments.backTo' : 'shipments.markAs', { status });
    return { icon: isBack ? Undo2 : ArrowRight, label, onPress: () => moveTo(status).catch(showError) };
  };
  const next = SHIPMENT_STATUSES[statusRankOf(load.status) + 1];
  const statuses = can.runShipments && (load.members.length > 0 || !isOpen) ? SHIPMENT_STATUSES : [];

  const menu = [
    ...statuses.filter((status) => status !== load.status && status !== next).map(statusAction),
    can.manageProduction && {
      icon: Pencil,
      label: t('shipments.edit'),
      onPress: () => navigation.navigate('ShipmentForm', place),
    },
    can.manageProduction &&
      isOpen && {
        icon: Trash2,
        label: t('shipments.cancel'),
        danger: true,
        onPress: () => cancel().catch(showError),
      },
  ].filter(Boolean);

  /** A tick stands in for a scan when a label cannot be read. */
  async function setAboard(member, isAboard) {
    const undo = await (isAboard ? scanOnto : unload)(store, load, [member]);
    const warning = isAboard && warningText(member);
    if (warning) showToast(`${pieceName(member)}: ${warning}`, { undo, failed: true });
  }

  async function takeOff(member) {
    const undo = await (member.scannedAt
      ? unload(store, load, [member], true)
      : changeLoad(store, load, { remove: [member] }));
    showToast(t('shipments.takenOff', { name: pieceName(member) }), { undo });
  }

  function openMember(member) {
    const open = () => navigation.navigate('Member', { memberId: member.id, projectId: load.projectId });
    const actions = [
      isOpen &&
        (can.manageProduction || (can.runShipments && member.scannedAt)) && {
          icon: CircleMinus,
          label: t('shipments.takeOff'),
          onPress: () => takeOff(member).catch(showError),
        },
      !isOpen &&
        can.liftHolds && {
          icon: Undo2,
          label: t('members.recordReturn'),
          onPress: () => chooseStage(store, [member]),
        },
      isOpen &&
        can.writeField && {
          icon: CircleCheck,
          label: t('members.changeStage'),
          onPress: () => chooseStage(store, [member]),
        },
    ].filter(Boolean);
    if (actions.length === 0) return open();
    const details = { icon: Info, label: t('shipments.openMember'), onPress: open };
    return showActions({
      title: pieceName(member),
      subtitle: memberFacts(member),
      actions: [details, ...actions],
    });
  }

  return {
    canLoad: isOpen && can.runShipments,
    canPlan: isOpen && can.manageProduction,
    main: statuses.includes(next) ? statusAction(next) : null,
    menu,
    openMember,
    setAboard: (member, isAboard) => setAboard(member, isAboard).catch(showError),
    sheet: departingAs && isOpen && (
      <DepartureSheet
        load={load}
        status={departingAs}
        onConfirm={(change) => send(change).catch(showError)}
        onClose={() => setDepartingAs(null)}
      />
    ),
  };
}
