import { rankOf, STAGES } from '@portal/rules/production/stages.js';
import i18next from 'i18next';
import { ArrowRight, Undo2 } from 'lucide-react-native';
import { joinParts } from '../../helpers/format';
import { showError, showToast } from '../../libs/toast';
import { holdMembers, liftHolds, moveMembers, moveMoreOfMark } from '../../sync/production/memberChanges';
import { whoAt } from '../../sync/production/pendingChanges';
import { askReason, showActions } from '../dialogs';
import { someMembers } from './memberTexts';

// Each action takes a loaded `useProjectStore`, asks what it must, tells the result, and resolves to whether
// anything changed.

const t = (...args) => i18next.t(...args);

/** Shipped is reached only by a departure. */
export const SHOP_STAGES = STAGES.filter((stage) => stage !== 'shipped');

/** The step after the least advanced of these members, or undefined when the shop has nothing left to do. */
export function nextStageOf(members) {
  const lowest = members.reduce((rank, member) => Math.min(rank, rankOf(member.stage)), Infinity);
  return SHOP_STAGES[lowest + 1];
}

async function reporting(change) {
  try {
    return await change();
  } catch (error) {
    showError(error);
    return false;
  }
}

function announce({ moved, undo }, stage, back) {
  if (moved.length === 0) return false;
  const held = back ? 0 : moved.filter((member) => member.held).length;
  const text = t(back ? 'members.movedBack' : 'members.moved', { name: someMembers(moved), stage });
  showToast(joinParts(text, held > 0 && t('members.countOnHold', { count: held })), { undo });
  return true;
}

/** Moves on those that have not reached `stage`. */
export const moveForward = (store, members, stage) =>
  reporting(async () => announce(await moveMembers(store, members, stage), stage));

export const moveCountOfMark = (store, mark, count, stage) =>
  reporting(async () => announce(await moveMoreOfMark(store, mark, count, stage), stage));

async function moveBack(store, members, stage) {
  const isReturn = members[0].stage === 'shipped';
  const reason = await askReason({
    title: t(isReturn ? 'members.returnAs' : 'members.backTo', { stage }),
    message: t(isReturn ? 'members.returnHint' : 'members.backHint', { name: someMembers(members) }),
    confirmLabel: t(isReturn ? 'members.recordReturn' : 'members.moveBack'),
  });
  if (!reason) return false;
  return reporting(async () => announce(await moveMembers(store, members, stage, reason), stage, true));
}

/** Offers every move that these members can make, and calls `onDone` after one. */
export function chooseStage(store, members, onDone) {
  // A return is never a side effect of moving a mixed selection back.
  const isReturn = members.every((member) => member.stage === 'shipped') && whoAt().isEmployee;
  const movable = isReturn ? members : members.filter((member) => member.stage !== 'shipped');
  const option = (stage, direction) => {
    const moving = movable.filter((member) => Math.sign(rankOf(stage) - rankOf(member.stage)) === direction);
    const [move, label] =
      direction > 0 ? [moveForward, 'markAs'] : [moveBack, isReturn ? 'returnAs' : 'backTo'];
    return (
      moving.length > 0 && {
        label: t(`members.${label}`, { stage }),
        hint: members.length > 1 ? t('members.count', { count: moving.length }) : undefined,
        icon: direction > 0 ? ArrowRight : Undo2,
        tone: stage,
        onPress: async () => (await move(store, moving, stage)) && onDone?.(),
      }
    );
  };
  const actions = [
    ...SHOP_STAGES.map((stage) => option(stage, 1)),
    ...SHOP_STAGES.map((stage) => option(stage, -1)).reverse(),
  ];
  showActions({ title: t('members.changeStage'), subtitle: someMembers(members), actions });
}

export async function putOnHold(store, members) {
  const name = someMembers(members);
  const reason = await askReason({
    title: t('members.hold'),
    message: t('members.holdHint', { name }),
    confirmLabel: t('members.hold'),
  });
  if (!reason) return false;
  return reporting(async () => {
    await holdMembers(store, members, reason);
    showToast(t('members.heldToast', { name }));
    return true;
  });
}

/** Lifts every hold of these members, or just `which`: `{holdIds, stillHeld}`. */
export async function takeOffHold(store, members, which) {
  const name = someMembers(members);
  const reason = await askReason({
    title: t('members.lift'),
    message: which ? undefined : t('members.liftHint', { name }),
    confirmLabel: t('members.lift'),
    optional: true,
  });
  if (reason === null) return false;
  return reporting(async () => {
    await liftHolds(store, members, { ...which, reason });
    showToast(t('members.liftedToast', { name }));
    return true;
  });
}
