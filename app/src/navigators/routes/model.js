import { VIEW_ROLES } from '@portal/rules/production/roles.js';

export default [
  {
    name: 'Model',
    path: 'projects/:projectId/model',
    load: () => import('../../screens/model/ModelScreen'),
    roles: VIEW_ROLES,
    // A turn of the model that starts at the edge must not leave the screen.
    options: { gestureEnabled: false, fullScreenGestureEnabled: false },
  },
];
