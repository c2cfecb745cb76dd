import { audit } from '#modules/accounts/audit.js';
import { rankOf } from '#rules/production/stages.js';

const MARKS_NAMED = 10;

/** Enters in the audit log a step that goes against the normal flow: a move back, or a held piece shipped. */
export async function auditOverride(ctx, project, members, { stage, fromStage, reason }) {
  if (!stage) return;
  const isBack = rankOf(stage) < rankOf(fromStage);
  const affected = isBack ? members : members.filter(({ held }) => held && stage === 'shipped');
  if (affected.length === 0) return;
  const marks = [...new Set(affected.map(({ mark }) => mark))].slice(0, MARKS_NAMED);
  await audit(ctx, isBack ? 'moved_back' : 'shipped_on_hold', project.code, {
    count: affected.length,
    marks,
    reason,
  });
}
