// Who gets past the guards of each route, on the things in world.js. Everyone else must get 403.
const STAFF = 'employee planner approver field clerk admin';
const INSIDE = `${STAFF} partner`;

export const PUBLIC = 'anyone, with no token';

export const ACCESS = {
  [PUBLIC]: `
    POST /auth/login, POST /auth/refresh, POST /auth/logout, POST /auth/redeem-code, GET /setup, POST /setup,
    GET /signup-options, POST /signup-requests, GET /signup-requests/{id}/status,
    GET /health, GET /files/{key}, GET /feeds/{file}`,

  // Their own things, and lists that the database narrows for them.
  [`${INSIDE} outsider`]: `
    GET /me, PATCH /me, POST /me/password, GET /me/sessions, PATCH /me/push-enabled,
    GET /departments, GET /partner-companies, GET /home, POST /files,
    GET /notifications, POST /notifications/{id}/read, POST /notifications/read-all, GET /notices, POST /notices/read-all,
    GET /calendar, GET /calendar/feed, POST /calendar/feed, DELETE /calendar/feed, GET /events, GET /events/search,
    GET /todos, POST /todos, GET /todos/sync, POST /todos/sync,
    GET /lessons/{date}, POST /lessons/{date}/answers, GET /projects, GET /members, GET /shipments`,

  // Production
  [INSIDE]: `
    GET /projects/{id}, GET /projects/{id}/members, GET /members/{id}, GET /projects/{id}/changes,
    GET /projects/{id}/stage-map, GET /projects/{id}/stage-timeline, GET /projects/{id}/figures,
    GET /projects/{id}/activity, GET /projects/{id}/shipments, GET /shipments/{id},
    GET /projects/{id}/members.xlsx, GET /projects/{id}/shipments.xlsx,
    POST /projects/{id}/labels, GET /shipments/{id}/delivery-note,
    GET /projects/{id}/photos, GET /members/{id}/inspections, GET /projects/{id}/drawings, GET /drawings/{id}`,
  'field partner admin': `
    POST /projects/{id}/stage-changes, POST /projects/{id}/holds,
    POST /projects/{id}/photos, POST /photos, POST /inspections`,
  'field admin': 'POST /projects/{id}/holds/lift',
  'field planner admin':
    'POST /shipments/{id}/scans, POST /shipments/{id}/unload, POST /shipments/{id}/status, DELETE /photos/{id}',
  'planner admin outsider': 'POST /projects',
  'planner admin': `
    PATCH /projects/{id}, POST /projects/{id}/members, PATCH /members/{id}, POST /projects/{id}/members/plan,
    POST /projects/{id}/members/retire, POST /projects/{id}/members/restore,
    POST /shipments, PATCH /shipments/{id}, DELETE /shipments/{id}, POST /shipments/{id}/members,
    POST /projects/{id}/imports, GET /projects/{id}/imports, GET /imports/{id}, DELETE /imports/{id},
    GET /imports/{id}/changes, POST /imports/{id}/preview, POST /imports/{id}/apply, POST /projects/{id}/drawings,
    DELETE /drawings/{id}`,

  // The clerk's notice and event, for the department's employees
  'employee planner approver field clerk': `
    GET /notices/{id}, POST /notices/{id}/read, POST /notices/{id}/confirm, GET /events/{id}`,
  clerk: `
    PATCH /notices/{id}, DELETE /notices/{id}, GET /notices/{id}/tally, GET /notices/{id}/readers,
    GET /notices/{id}/readers.xlsx, POST /notices/{id}/remind, POST /notices/{id}/withdraw,
    PATCH /events/{id}, DELETE /events/{id}`,

  // The employee's own, and their request to the approver
  employee: `
    GET /todos/{id}, PATCH /todos/{id}, DELETE /todos/{id}, DELETE /me/sessions/{id}, POST /approvals/{id}/withdraw`,
  'employee approver': 'GET /approvals/{id}, GET /files/{key}/url',
  approver: 'POST /approvals/{id}/approve, POST /approvals/{id}/reject',
  [`${STAFF} outsider`]: 'POST /approvals, GET /approvals, GET /approvers, GET /leave-quote',

  // Administration, of the field worker and an applicant to the clerk's department
  'field clerk admin': 'GET /leave-balances/{userId}/{year}',
  'clerk admin outsider': `
    GET /users, GET /grantable-projects, GET /signup-requests, GET /audiences, GET /audiences/reach,
    POST /notices, POST /events, POST /events/import, GET /events/imports, DELETE /events/imports`,
  'clerk admin': `
    GET /users/{id}, PATCH /users/{id}, POST /users/{id}/unlock, POST /users/{id}/reset-code,
    POST /projects/{id}/people, PUT /leave-balances/{userId}/{year},
    GET /signup-requests/{id}, POST /signup-requests/{id}/approve, POST /signup-requests/{id}/reject`,
  admin: `
    GET /audit-log, GET /company, PATCH /company, POST /departments, PATCH /departments/{id}, DELETE /departments/{id},
    POST /partner-companies, PATCH /partner-companies/{id}, DELETE /partner-companies/{id},
    POST /staff-imports/preview, POST /staff-imports, GET /staff-imports/codes,
    GET /stalled-approvals, POST /approvals/{id}/reassign,
    GET /lesson-plan, PATCH /lesson-plan, POST /lesson-plan/import, GET /lesson-plan/template`,
};
