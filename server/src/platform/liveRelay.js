import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';

/** Carries live events between processes through PostgreSQL. Returns the function that stops it. */
export function relayLiveEvents(io, { databaseUrl, log }) {
  let listener;
  let stopped = false;

  // The adapter keeps one connection for LISTEN and never gives a broken one back, so it is not pooled.
  async function connect() {
    if (stopped) return new Promise(() => {});
    listener = new pg.Client({ connectionString: databaseUrl, keepAlive: true, pipeline: true });
    listener.on('error', (error) => log.warn({ err: error }, 'live relay lost its connection'));
    await listener.connect();
    return Object.assign(listener, { release() {} });
  }

  // On that one connection, so that events arrive in the order in which they were sent.
  const query = (text, values) => listener.query(text, values);
  const errorHandler = (error) => log.warn({ err: error }, 'live relay');
  io.adapter(createAdapter({ connect, query }, { errorHandler }));

  return async function stop() {
    stopped = true;
    await io.sockets.adapter.close();
    await listener.end();
  };
}
