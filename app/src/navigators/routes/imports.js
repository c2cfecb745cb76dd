import { MANAGE_ROLES as roles } from '@portal/rules/production/roles.js';

export default [
  {
    name: 'Import',
    path: 'projects/:projectId/imports',
    roles,
    load: () => import('../../screens/imports/ImportsScreen'),
  },
  {
    name: 'ImportPreview',
    path: 'imports/:importId',
    roles,
    load: () => import('../../screens/imports/ImportScreen'),
  },
];
