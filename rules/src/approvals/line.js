export const MOST_STEPS = 5;

export const startLine = (approverIds) =>
  approverIds.map((approverId, index) => ({ approverId, state: index === 0 ? 'pending' : 'waiting' }));

/** The person whose turn it is, or null once the request has ended. */
export const currentApprover = ({ status, steps }) =>
  status === 'pending' ? steps.find(({ state }) => state === 'pending').approverId : null;

export const canWithdraw = ({ status, steps }) => status === 'pending' && steps[0].state === 'pending';

/** The status and steps after the current approver's `verdict`, 'approved' or 'rejected'. */
export function afterVerdict({ steps }, verdict, { comment, at }) {
  const turn = steps.findIndex(({ state }) => state === 'pending');
  const goesOn = verdict === 'approved' && turn < steps.length - 1;
  return {
    status: goesOn ? 'pending' : verdict,
    steps: steps.map((step, index) => {
      if (index === turn) return { ...step, state: verdict, at, ...(comment && { comment }) };
      return goesOn && index === turn + 1 ? { ...step, state: 'pending' } : step;
    }),
  };
}
