import { MANAGE_ROLES, VIEW_ROLES } from '@portal/rules/production/roles.js';
import { Factory } from 'lucide-react-native';

export default [
  {
    name: 'Production',
    path: 'production',
    roles: VIEW_ROLES,
    tab: { icon: Factory, label: 'projects.title' },
    load: () => import('../../screens/production/ProjectsScreen'),
  },
  {
    name: 'Project',
    path: 'projects/:projectId',
    roles: VIEW_ROLES,
    load: () => import('../../screens/production/ProjectScreen'),
  },
  {
    name: 'ProjectOverview',
    path: 'projects/:projectId/overview',
    roles: VIEW_ROLES,
    load: () => import('../../screens/production/ProjectOverviewScreen'),
  },
  {
    name: 'Members',
    path: 'projects/:projectId/members',
    roles: VIEW_ROLES,
    load: () => import('../../screens/production/MembersScreen'),
  },
  {
    name: 'Member',
    path: 'members/:memberId',
    roles: VIEW_ROLES,
    load: () => import('../../screens/production/MemberScreen'),
  },
  {
    name: 'ProjectForm',
    path: 'project-form',
    roles: MANAGE_ROLES,
    load: () => import('../../screens/production/ProjectFormScreen'),
  },
  {
    name: 'MemberForm',
    path: 'projects/:projectId/member-form',
    roles: MANAGE_ROLES,
    load: () => import('../../screens/production/MemberFormScreen'),
  },
];
