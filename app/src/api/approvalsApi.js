import { api } from './client';

const approvalPath = (id) => `/approvals/${encodeURIComponent(id)}`;
const balancePath = ({ userId, year }) => `/leave-balances/${encodeURIComponent(userId)}/${year}`;

export const approvalsApi = {
  list: (params) => api.get('/approvals', params),
  get: (id) => api.get(approvalPath(id)),
  submit: (request, options) => api.post('/approvals', request, options),
  act: ({ id, action, ...body }, options) => api.post(`${approvalPath(id)}/${action}`, body, options),
  approvers: () => api.get('/approvers', { limit: 1000 }),
  stalled: (params) => api.get('/stalled-approvals', params),
  balance: (whose) => api.get(balancePath(whose)),
  grant: ({ granted, ...whose }, options) => api.put(balancePath(whose), { granted }, options),
  quote: (dates) => api.get('/leave-quote', dates),
};
