import { z } from 'zod';
import { MOST_STEPS } from '#rules/approvals/line.js';
import {
  approvalDetailSchema,
  approvalInput,
  approvalSchema,
  commentInput,
  rejectionInput,
  STATUSES,
} from '#rules/approvals/schemas.js';
import { id, idParams, pageQuery, pageSchema } from '#rules/common/fields.js';
import { listApprovers } from './approvers.js';
import { decide, withdraw } from './decide.js';
import { listApprovals, readApproval } from './readApprovals.js';
import { listStalled, reassignStep } from './reassign.js';
import { submitApproval } from './submit.js';

const USERS = ['approval.use', 'approval.admin'];
const APPROVERS = ['approval.admin'];
const ADMINS = ['company.admin'];

const options = (roles, summary, schema, answer = approvalDetailSchema) => ({
  config: { roles },
  schema: { tags: ['approvals'], summary, ...schema, response: { 200: answer } },
});

const boxQuery = pageQuery.extend({
  box: z.enum(['inbox', 'mine']).default('inbox'),
  status: z.enum(STATUSES).optional(),
});
const approverSchema = z.object({ id, name: z.string(), department: z.string() });
const reassignment = z.object({ step: z.int().min(1).max(MOST_STEPS), approverId: id });
const stalledSchema = approvalSchema
  .pick({ id: true, type: true, requesterName: true, createdAt: true })
  .extend({ step: z.int(), approverName: z.string() });

export default async function approvalRoutes(api) {
  const params = idParams;

  api.post(
    '/approvals',
    options(['approval.use'], 'File a request', { body: approvalInput }),
    ({ ctx, body }) => submitApproval(ctx, body),
  );

  api.get(
    '/approvals',
    options(
      USERS,
      'List the inbox or own requests, newest first',
      { querystring: boxQuery },
      pageSchema(approvalSchema),
    ),
    ({ ctx, query }) => listApprovals(ctx, query),
  );

  api.get('/approvals/:id', options(USERS, 'Read a request', { params }), ({ ctx, params }) =>
    readApproval(ctx, params.id),
  );

  api.post(
    '/approvals/:id/approve',
    options(APPROVERS, 'Approve the current step', { params, body: commentInput }),
    ({ ctx, params, body }) => decide(ctx, params.id, 'approved', body.comment),
  );

  api.post(
    '/approvals/:id/reject',
    options(APPROVERS, 'Reject, with a comment', { params, body: rejectionInput }),
    ({ ctx, params, body }) => decide(ctx, params.id, 'rejected', body.comment),
  );

  api.post(
    '/approvals/:id/withdraw',
    options(USERS, 'Withdraw while step 1 is pending', { params }),
    ({ ctx, params }) => withdraw(ctx, params.id),
  );

  api.get(
    '/approvers',
    options(
      [...USERS, ...ADMINS],
      'List who can be on a line',
      { querystring: pageQuery },
      pageSchema(approverSchema),
    ),
    ({ ctx, query }) => listApprovers(ctx, query),
  );

  api.get(
    '/stalled-approvals',
    options(
      ADMINS,
      'List steps whose approver can no longer approve',
      { querystring: pageQuery },
      pageSchema(stalledSchema),
    ),
    ({ ctx, query }) => listStalled(ctx, query),
  );

  api.post(
    '/approvals/:id/reassign',
    options(
      ADMINS,
      'Give such a step to another approver',
      { params, body: reassignment },
      reassignment.extend({ id }),
    ),
    ({ ctx, params, body }) => reassignStep(ctx, params.id, body),
  );
}
