import { fork } from 'node:child_process';
import path from 'node:path';

const COMMANDS = [
  'about',
  'addPerson',
  'addProject',
  'call',
  'takeRequests',
  'passTime',
  'renewEpoch',
  'setFaults',
];

/** Starts the real server for this test file. See serverProcess.mjs for what it can be told. */
export function realServer() {
  const waiting = new Map();
  let child;
  let lastId = 0;
  const answerTo = (id) => new Promise((resolve, reject) => waiting.set(id, { resolve, reject }));
  const command =
    (name) =>
    (...args) => {
      child.send({ id: ++lastId, name, args });
      return answerTo(lastId);
    };
  const server = Object.fromEntries(COMMANDS.map((name) => [name, command(name)]));
  server.asAdmin = (...args) => server.call(server.adminId, ...args);

  beforeAll(async () => {
    child = fork(path.join(__dirname, 'serverProcess.mjs'), { execArgv: [] });
    child.on('message', ({ id, result, error }) =>
      error ? waiting.get(id).reject(new Error(error)) : waiting.get(id).resolve(result),
    );
    child.on('exit', (code) =>
      waiting.forEach(({ reject }) => reject(new Error(`The server ended: ${code}`))),
    );
    await answerTo(0);
    Object.assign(server, await server.about());
  }, 180_000);
  afterEach(() => server.setFaults());
  afterAll(async () => {
    const ended = new Promise((resolve) => child.once('exit', resolve));
    child.disconnect();
    await ended;
  });
  return server;
}
