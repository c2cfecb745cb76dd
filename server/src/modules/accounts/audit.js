/** Adds a line to the audit log. `subject` names what was acted on; `details` never holds a secret. */
export function audit(ctx, action, subject, details = {}) {
  const line = { actorId: ctx.user?.id, action, subject, details: JSON.stringify(details) };
  return ctx.db.insertInto('auditLog').values(line).execute();
}
