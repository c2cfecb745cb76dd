export const ROLES = [
  'production.view',
  'field.write',
  'production.manage',
  'approval.use',
  'approval.admin',
  'notice.post',
  'signup.review',
  'company.admin',
];

export const PARTNER_ROLES = ['production.view', 'field.write'];

export const ACCOUNT_ADMIN_ROLES = ['signup.review', 'company.admin'];
