// The real server for the app's tests. It is a process of its own, since Jest cannot load it.
import { randomUUID } from 'node:crypto';
import { startCompany } from '../../../../server/test/kit/company.js';
import { addProject } from '../../../../server/test/production/kit.js';

const company = await startCompany();
const people = new Map([[company.admin.id, company.admin]]);
const requests = [];
company.api.server.on('request', ({ method, url }) => requests.push(`${method} ${url}`));

const commands = {
  about: () => ({ url: company.url, adminId: company.admin.id }),
  async addPerson(fields) {
    const person = await company.addPerson(fields);
    people.set(person.id, person);
    return { id: person.id, loginId: person.loginId, password: person.password };
  },
  async addProject(members) {
    const { id, path, ids } = await addProject(company, members);
    return { id, path, ids };
  },
  call: (userId, method, ...args) => people.get(userId)[method](...args),
  takeRequests: () => requests.splice(0),
  passTime: (ms) => void company.clock.advance(ms),
  async renewEpoch() {
    await company.api.database.db.updateTable('company').set({ epoch: randomUUID() }).execute();
  },
  /** `lose` is how many replies to lose, or 'everySecond'. `only` is the start of a path. */
  setFaults({ only = '', lose = 0, ...switches } = {}) {
    let replies = 0;
    // Counted for each call, or two that run in step could leave one losing every reply.
    const lostLast = new Set();
    function losesThisTime({ headers, url }) {
      const call = headers['idempotency-key'] ?? url;
      return !lostLast.delete(call) && Boolean(lostLast.add(call));
    }
    const loseReply = (request) => (lose === 'everySecond' ? losesThisTime(request) : replies++ < lose);
    Object.assign(company.faults.reset(), switches, { loseReply, only: ({ url }) => url.startsWith(only) });
  },
};

process.on('message', async ({ id, name, args }) => {
  try {
    process.send({ id, result: await commands[name](...args) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on('disconnect', () => company.close().finally(() => process.exit()));
process.send({ id: 0 });
