import { Stamp, TreePalm, UserRoundX } from 'lucide-react-native';
import { useHomeFigure } from '../../hooks/alerts/useHome';

const roles = ['approval.use', 'approval.admin'];
const usePendingApprovals = () => useHomeFigure('pendingApprovals');

export default [
  {
    name: 'Approvals',
    path: 'approvals',
    roles,
    tab: { icon: Stamp, label: 'approvals.title', useBadge: usePendingApprovals },
    load: () => import('../../screens/approvals/ApprovalListScreen'),
  },
  {
    name: 'NewApproval',
    path: 'new-approval',
    roles: ['approval.use'],
    load: () => import('../../screens/approvals/NewApprovalScreen'),
  },
  {
    name: 'Approval',
    path: 'approvals/:approvalId',
    roles,
    load: () => import('../../screens/approvals/ApprovalScreen'),
  },
  {
    name: 'LeaveBalance',
    path: 'leave-balance',
    roles: [...roles, 'signup.review', 'company.admin'],
    menu: {
      group: 'work',
      order: 40,
      icon: TreePalm,
      tone: 'success',
      title: 'approvals.balance',
      hint: 'approvals.balanceHint',
    },
    load: () => import('../../screens/approvals/LeaveBalanceScreen'),
  },
  {
    name: 'StalledApprovals',
    path: 'stalled-approvals',
    roles: ['company.admin'],
    menu: {
      group: 'admin',
      order: 70,
      icon: UserRoundX,
      tone: 'warning',
      title: 'approvals.stalled',
      hint: 'approvals.stalledHint',
    },
    load: () => import('../../screens/approvals/StalledApprovalsScreen'),
  },
];
