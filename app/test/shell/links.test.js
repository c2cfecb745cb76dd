import { followLinks, openLink } from '../../src/libs/links';
import { routesFor, tabsOf } from '../../src/navigators/access';
import { declaredRoutes } from '../../src/navigators/declared';
import { actionOfLink, pathConfig, pathOfState } from '../../src/navigators/paths';

const routes = [
  { name: 'SignIn', path: 'sign-in', public: true },
  { name: 'More', path: 'more', tab: {} },
  { name: 'Production', path: 'production', tab: {}, roles: ['production.view'] },
  { name: 'Notice', path: 'notices/:noticeId' },
  { name: 'Approval', path: 'approvals/:approvalId', roles: ['approval.use', 'approval.admin'] },
];
const configFor = (...roles) => pathConfig(routesFor(routes, { roles }));

test('tabs and routes exist only for those who may use them', () => {
  const names = (list) => list.map(({ name }) => name);
  expect(names(routesFor(routes, null))).toEqual(['SignIn']);
  expect(names(tabsOf(routesFor(routes, { roles: [] })))).toEqual(['More']);
  expect(names(tabsOf(routesFor(routes, { roles: ['production.view'] })))).toEqual(['Production', 'More']);
  expect(actionOfLink('/approvals/7', configFor())).toBeUndefined();
  expect(actionOfLink('/approvals/7', configFor('approval.admin')).payload.name).toBe('Approval');
});

test.each(['/notices/42', 'workportal://notices/42', 'https://portal.example.com/app/notices/42'])(
  '%s opens the notice',
  (link) => {
    expect(actionOfLink(link, configFor()).payload).toMatchObject({
      name: 'Notice',
      params: { noticeId: '42' },
    });
  },
);

test('lists stay out of the address', () => {
  const state = { routes: [{ name: 'Notice', params: { noticeId: '42', ids: ['a', 'b'], from: 'home' } }] };
  expect(pathOfState(state, configFor())).toBe('/notices/42?from=home');
});

test('a link waits until a navigator takes it, and opens once', () => {
  const opened = [];
  openLink('/notices/42');
  followLinks(() => false)();
  followLinks((link) => opened.push(link))();
  followLinks((link) => opened.push(link))();
  expect(opened).toEqual(['/notices/42']);
});

test('no two declared routes share a name or a path', () => {
  const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);
  expect(repeated(declaredRoutes.map(({ name }) => name))).toEqual([]);
  expect(repeated(declaredRoutes.flatMap(({ path }) => path?.replace(/:\w+/g, ':') ?? []))).toEqual([]);
});
