export const mayRemovePhoto = ({ id, roles }, { uploadedBy }) =>
  roles.includes('production.manage') || (uploadedBy === id && roles.includes('field.write'));
