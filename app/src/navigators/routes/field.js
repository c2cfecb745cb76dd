import { MANAGE_ROLES, VIEW_ROLES, WORK_ROLES } from '@portal/rules/production/roles.js';

export default [
  {
    name: 'Photos',
    path: 'projects/:projectId/photos',
    roles: VIEW_ROLES,
    load: () => import('../../screens/field/PhotosScreen'),
  },
  {
    name: 'AddPhoto',
    path: 'projects/:projectId/add-photo',
    roles: WORK_ROLES,
    load: () => import('../../screens/field/AddPhotoScreen'),
  },
  {
    name: 'AddInspection',
    path: 'projects/:projectId/inspect/:memberId',
    roles: WORK_ROLES,
    load: () => import('../../screens/field/AddInspectionScreen'),
  },
  {
    name: 'Drawings',
    path: 'projects/:projectId/drawings',
    roles: VIEW_ROLES,
    load: () => import('../../screens/field/DrawingsScreen'),
  },
  {
    name: 'UploadDrawings',
    path: 'projects/:projectId/upload-drawings',
    roles: MANAGE_ROLES,
    load: () => import('../../screens/field/UploadDrawingsScreen'),
  },
  {
    name: 'Drawing',
    path: 'drawings/:drawingId',
    roles: VIEW_ROLES,
    load: () => import('../../screens/field/DrawingScreen'),
  },
];
