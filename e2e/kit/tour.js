import { rm } from 'node:fs/promises';
import { startServer } from '#testkit/company.js';
import { DEMO_PASSWORD } from '../../server/src/demo/accounts.js';
import { signInAs } from '../../server/src/demo/people.js';
import { seedCompany } from '../../server/src/demo/seedCompany.js';
import { phonePhoto } from '../../server/test/field/kit.js';

export { declaredScreens } from '../../scripts/screens.js';

// Screens that a parameter turns into another.
const VIEWS = {
  ScheduleDay: 'schedule?view=day',
  ScheduleAgenda: 'schedule?view=agenda',
  ScheduleTodos: 'schedule?view=todos',
  MyRequests: 'approvals?box=mine',
  NewMaterialRequest: 'new-approval?type=material',
  NewLeave: 'new-approval?type=leave',
};

export const otherViews = Object.entries(VIEWS).map(([name, pattern]) => ({
  name,
  pattern,
  isPublic: false,
}));

/** Something of each kind for the screens' links to name: the admin's own, and the first of `project`. */
export async function thingsToOpen(admin, project, approver) {
  const first = async (path, query) => (await admin.get(path, query)).items[0]?.id;
  const { today } = await admin.get('/home');
  const { id: departmentId } = (await admin.get('/departments')).items[0];
  const applicant = {
    name: 'Fitter',
    kind: 'employee',
    departmentId,
    phone: '010-0000-0000',
    reason: 'Starting work',
  };
  const made = {
    requestId: await admin.post('/signup-requests', {
      ...applicant,
      loginId: 'fitter',
      password: DEMO_PASSWORD,
    }),
    noticeId: await admin.post('/notices', {
      title: 'Gate 2 is closed',
      body: 'Use the **east** gate.',
      audience: 'all',
    }),
    eventId: await admin.post('/events', {
      title: 'Stocktaking',
      start: today,
      end: today,
      allDay: true,
      audience: 'all',
    }),
    todoId: await admin.post('/todos', { title: 'Chase the paint certificate', due: today }),
    approvalId: await admin.post('/approvals', {
      ...{ type: 'draft', title: 'A second coating gauge', fields: { body: 'Ours drifts after an hour.' } },
      approverIds: [approver.id],
    }),
  };
  const path = `/projects/${project.id}`;
  return {
    ...Object.fromEntries(Object.entries(made).map(([name, { id }]) => [name, id])),
    projectId: project.id,
    userId: approver.id,
    memberId: await first(`${path}/members`),
    shipmentId: await first(`${path}/shipments`),
    importId: await first(`${path}/imports`),
    drawingId: await first(`${path}/drawings`),
  };
}

/** A screen's link, or null if there is nothing for it to show. */
export function linkTo({ pattern }, things) {
  const link = pattern.replace(/\/:\w+\?/g, '').replace(/:(\w+)/g, (_, name) => things[name]);
  return link.includes('undefined') ? null : `/app/${link}`;
}

/** The demo company on a test server, with its `admin` and `things`. */
export async function startDemo() {
  const server = await startServer({ onDisk: true, postgresUrl: null });
  await server.restart(async () => {
    await rm(server.settings.dataDir, { recursive: true });
    await seedCompany(server.settings);
  });
  const admin = await signInAs(server.url, 'admin', DEMO_PASSWORD);
  const [project] = (await admin.get('/projects')).items;
  const approver = await signInAs(server.url, 'approver', DEMO_PASSWORD);
  await admin.upload(`/projects/${project.id}/photos`, await phonePhoto(), {
    caption: 'Base plate, grid C4',
  });
  return Object.assign(server, { admin, things: await thingsToOpen(admin, project, approver) });
}

/** Runs in the page: true once a screen is drawn and nothing on it is still loading. */
export function isSettled() {
  const shown = (selector) => [...document.querySelectorAll(selector)].some((node) => node.checkVisibility());
  return shown('[role=heading], h1') && !shown('[role=progressbar]:not([aria-valuenow])');
}

/** Runs in the page: the words that are squeezed so far that a line ends inside them. */
export function brokenWords() {
  const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  const broken = [];
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    if (!node.parentElement.checkVisibility({ visibilityProperty: true })) continue;
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]{2,}/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1) broken.push(word);
    }
  }
  return broken;
}
