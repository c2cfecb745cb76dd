import { ROLES } from '#rules/accounts/roles.js';
import { PASSWORD, startCompany } from '#testkit/company.js';
import { memberList } from '#testkit/lists.js';
import { previewFile } from '../../src/demo/importing.js';
import { issueDrawing, phonePhoto } from '../field/kit.js';
import { addProject } from '../production/kit.js';

const OFFICE = ['production.view', 'approval.use'];

/** One department with each kind of user on one project, and an outsider with the roles but no part in it. */
async function addPeople(company) {
  const { admin } = company;
  const { id: partnerCompanyId } = await admin.post('/partner-companies', { name: 'Erectors' });
  const project = await addProject(company, 4, { partnerCompanyIds: [partnerCompanyId] });
  const { id: departmentId } = await admin.post('/departments', { name: 'Shop' });
  const inside = (roles, more) =>
    company.addPerson({ roles, departmentId, projectIds: [project.id], ...more });

  const people = {
    employee: await inside(OFFICE),
    planner: await inside([...OFFICE, 'production.manage']),
    approver: await inside([...OFFICE, 'approval.admin']),
    field: await inside([...OFFICE, 'field.write']),
    partner: await inside(['production.view', 'field.write'], { partnerCompanyId }),
    clerk: await inside([...OFFICE, 'notice.post', 'signup.review']),
    outsider: await company.addPerson({ roles: ROLES.filter((role) => role !== 'company.admin') }),
    admin,
  };
  await admin.patch(`/departments/${departmentId}`, { adminUserIds: [people.clerk.id] });
  return { people, project, departmentId, partnerCompanyId };
}

/** A company with one of everything. `ids` has each by the name of the path segment before its id. */
export async function startWorld() {
  const company = await startCompany();
  const { people, project, departmentId, partnerCompanyId } = await addPeople(company);
  const { employee, planner, approver, field, clerk } = people;
  const { today } = await employee.get('/home');
  const audience = { audience: 'department', departmentId };
  const { key } = await employee.upload('/files', { name: 'quote.txt', bytes: 'price' });
  const draft = { type: 'draft', title: 'Draft', fields: { body: 'Text' }, attachmentKeys: [key] };
  const applicant = {
    loginId: 'new',
    password: PASSWORD,
    name: 'New',
    kind: 'employee',
    phone: '1',
    reason: 'Work',
  };

  const photo = await field.upload(`${project.path}/photos`, await phonePhoto());
  const inspection = { memberId: project.ids[0], item: 'Weld', result: 'pass', photoIds: [photo.id] };

  const things = {
    projects: project,
    members: project.members[0],
    shipments: await project.plan(project.ids.slice(0, 2)),
    imports: await previewFile(planner, project.id, memberList(5)),
    photos: photo,
    inspections: await field.post('/inspections', inspection),
    drawings: await issueDrawing(planner, project, 'S-1', 'A'),
    approvals: await employee.post('/approvals', { ...draft, approverIds: [approver.id] }),
    notices: await clerk.post('/notices', {
      title: 'Notice',
      body: 'Text',
      needsConfirmation: true,
      ...audience,
    }),
    events: await clerk.post('/events', {
      title: 'Event',
      start: today,
      end: today,
      allDay: true,
      ...audience,
    }),
    todos: await employee.post('/todos', { title: 'Private' }),
    notifications: (await approver.get('/notifications')).items[0],
    sessions: (await employee.get('/me/sessions')).items[0],
    'signup-requests': await company.anonymous.post('/signup-requests', { ...applicant, departmentId }),
    users: field,
    'leave-balances': field,
    departments: { id: departmentId },
    'partner-companies': { id: partnerCompanyId },
    files: { id: key },
  };
  const ids = Object.fromEntries(Object.entries(things).map(([name, { id }]) => [name, id]));

  const { paths } = await company.anonymous.get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      ...operation,
    })),
  );
  return { company, people, ids, today, routes };
}

/** Every later request is run in full and then rolled back, so that each meets the same company. */
export function undoEveryRequest({ api }) {
  const { asUser } = api;
  const undone = Symbol('undone');
  api.asUser = (identity, work, options) =>
    asUser(identity, async (ctx) => Promise.reject({ [undone]: await work(ctx) }), options).catch((thrown) =>
      undone in thrown ? thrown[undone] : Promise.reject(thrown),
    );
}
