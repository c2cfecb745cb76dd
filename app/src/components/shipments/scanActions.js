import { weightOf } from '@portal/rules/production/figures.js';
import { hasLeft, judgeScan, whyNotLoadable } from '@portal/rules/production/loading.js';
import { rankOf } from '@portal/rules/production/stages.js';
import i18next from 'i18next';
import { joinParts } from '../../helpers/format';
import { moveMembers, moveMoreOfMark } from '../../sync/production/memberChanges';
import { projectStore } from '../../sync/production/projectStore';
import { scanOnto } from '../../sync/production/shipmentChanges';
import { membersOn, shipmentIn } from '../../sync/production/shipmentPlans';
import { loadName, pieceName } from '../production/memberTexts';
import { excessText, warningText } from './shipmentTexts';

// Each takes a match of findScanned and resolves to a result: `{verdict, title, message, undo?, override?}`.
// The verdict is 'done', 'warning' (done, but look), 'already' or 'wrong'.

const t = (...args) => i18next.t(...args);

const nameOf = (pieces) => (pieces.length === 1 ? pieceName(pieces[0]) : pieces[0].mark);
const result = (verdict, pieces, message, more) => ({ verdict, title: nameOf(pieces), message, ...more });

function obstacleTo({ view, pieces }) {
  if (view.project.archivedAt) return t('errors.project_archived');
  if (pieces[0].retiredAt) return t('errors.retired');
  return pieces.length > 1 && !pieces[0].interchangeable ? t('scan.needsLabel') : null;
}

export async function scanToStage(match, stage) {
  const { view, pieces } = match;
  const obstacle = obstacleTo(match);
  if (obstacle) return result('wrong', pieces, obstacle);

  const { moved, undo } = await (pieces.length === 1
    ? moveMembers(view, pieces, stage)
    : moveMoreOfMark(view, pieces[0].mark, 1, stage));
  if (moved.length === 0) {
    return result(
      'already',
      pieces,
      t('scan.already', { stage: pieces.length === 1 ? pieces[0].stage : stage }),
    );
  }
  const done = pieces.filter((piece) => rankOf(piece.stage) >= rankOf(stage)).length + 1;
  const message = joinParts(
    t(`stages.${stage}`),
    pieces.length > 1 && t('shipments.countOf', { scanned: done, count: pieces.length }),
    moved[0].held && t('shipments.warnings.held'),
  );
  return result(moved[0].held ? 'warning' : 'done', pieces, message, { undo });
}

/** The piece that a typed mark stands for: one that this load waits for, else the best that could go. */
function pieceFor(shipment, pieces) {
  const claimOf = (piece) => {
    if (piece.shipmentId === shipment.id) return piece.scannedAt ? 2 : 0;
    return whyNotLoadable(piece) ? 4 : piece.shipmentId ? 3 : 1;
  };
  return [...pieces].sort(
    (a, b) => claimOf(a) - claimOf(b) || a.held - b.held || rankOf(b.stage) - rankOf(a.stage),
  )[0];
}

export async function scanToTruck(match, truck, { insist = false } = {}) {
  const { projectId, shipmentId, hadPlan } = truck;
  const { view, pieces } = match;
  if (view.project.id !== projectId)
    return result('wrong', pieces, t('scan.otherProject', { project: view.project.name }));
  const shipment = shipmentIn(view, shipmentId);
  if (!shipment || hasLeft(shipment)) {
    return result('wrong', pieces, t(shipment ? 'errors.shipment_departed' : 'errors.shipment_cancelled'));
  }
  const obstacle = obstacleTo(match);
  if (obstacle) return result('wrong', pieces, obstacle);

  const member = pieceFor(shipment, pieces);
  const onLoad = membersOn(view, shipmentId);
  const { outcome, code } = judgeScan(shipment, onLoad, member, { take: insist });
  const elsewhere = member.shipmentId && loadName(shipmentIn(view, member.shipmentId)?.loadNo);
  if (outcome === 'unchanged') return result('already', [member], t('scan.alreadyAboard'));
  if (code === 'already_shipped') return result('wrong', [member], joinParts(t('scan.shipped'), elsewhere));

  if (code || (member.held && !insist)) {
    const override = async () => {
      const now = await projectStore(projectId).read();
      return scanToTruck({ view: now, pieces: [now.byId(member.id)] }, truck, { insist: true });
    };
    const message = joinParts(code && t('scan.otherLoad', { load: elsewhere }), warningText(member));
    return result('wrong', [member], `${t('scan.notLoaded')} ${message}`, { override });
  }

  const undo = await scanOnto(view, shipment, [member], { take: insist || undefined, outcome });
  const aboardKg = weightOf([member, ...onLoad.filter((piece) => piece.scannedAt)]);
  // On a load that is built by scanning alone, every piece is an extra.
  const isExtra = outcome === 'added' && hadPlan;
  const warning = joinParts(
    isExtra && t('scan.extra'),
    warningText(member),
    excessText(aboardKg, shipment.capacityKg),
  );
  const message = joinParts(t(outcome === 'swapped' ? 'scan.swapped' : 'scan.aboard'), warning);
  return result(warning ? 'warning' : 'done', [member], message, { undo });
}
