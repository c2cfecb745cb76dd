import assert from 'node:assert/strict';

export const post = (author, notice) =>
  author.post('/notices', {
    title: 'Crane 2 is out of service',
    body: 'No lifts in bay B.',
    pinned: false,
    audience: 'all',
    ...notice,
  });

export const titlesOf = async (person, query) =>
  (await person.get('/notices', query)).items.map((notice) => notice.title);

export const alertsOf = async (person, notice) =>
  (await person.get('/notifications')).items.filter((alert) => alert.link === `/notices/${notice.id}`);

export const kindsOf = async (person, notice) => (await alertsOf(person, notice)).map((alert) => alert.kind);

export const unreadOf = async (person) => (await person.get('/home')).unreadNotices;

export const refused = (call, status, code) => assert.rejects(call, { status, ...(code && { code }) });

export const attachment = (person, name = 'plan.txt') =>
  person.upload('/files', { name, bytes: Buffer.from(name) });

/** A project written straight to the database, since these tests need only who is on it. */
export const addProject = ({ api }, code, partnerCompanyIds = []) =>
  api.asSystem(({ db }) =>
    db
      .insertInto('projects')
      .values({ code, name: code, client: 'Client', partnerCompanyIds })
      .returning('id')
      .executeTakeFirstOrThrow(),
  );
