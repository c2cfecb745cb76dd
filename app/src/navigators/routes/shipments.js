import { MANAGE_ROLES, VIEW_ROLES } from '@portal/rules/production/roles.js';

export default [
  {
    name: 'Shipments',
    path: 'shipments',
    roles: VIEW_ROLES,
    load: () => import('../../screens/shipments/ShipmentsScreen'),
  },
  {
    name: 'Shipment',
    path: 'projects/:projectId/shipments/:shipmentId',
    roles: VIEW_ROLES,
    load: () => import('../../screens/shipments/ShipmentScreen'),
  },
  {
    name: 'LoadPicker',
    path: 'projects/:projectId/load',
    roles: MANAGE_ROLES,
    load: () => import('../../screens/shipments/LoadPickerScreen'),
  },
  {
    name: 'ShipmentForm',
    path: 'projects/:projectId/truck',
    roles: MANAGE_ROLES,
    load: () => import('../../screens/shipments/ShipmentFormScreen'),
  },
  {
    name: 'Scan',
    path: 'scan',
    roles: VIEW_ROLES,
    load: () => import('../../screens/shipments/ScanScreen'),
  },
];
