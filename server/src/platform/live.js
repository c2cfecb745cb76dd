import { isDeepStrictEqual } from 'node:util';
import { Server } from 'socket.io';

const userRooms = (ids) => ids.map((id) => `user:${id}`);

const roomsOf = ({ id, sessionId, projectIds }) => [
  `user:${id}`,
  `session:${sessionId}`,
  ...projectIds.map((projectId) => `project:${projectId}`),
];

/** Live events. `changed` is a hint, `{topic, ...}`, that makes a device read again under its own rights. */
export function createLive(httpServer, identify) {
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 8192,
  });
  const currentRooms = async (socket) => roomsOf(await identify(socket.handshake.auth.token));

  io.use((socket, next) =>
    currentRooms(socket).then(
      (rooms) => {
        socket.data.rooms = rooms;
        next();
      },
      ({ statusCode: status = 503, code }) => {
        const data = status === 401 ? { status, code } : { status };
        next(Object.assign(new Error(status === 401 ? 'not_signed_in' : 'server_busy'), { data }));
      },
    ),
  );

  io.on('connection', async (socket) => {
    socket.join(socket.data.rooms);
    // Access may have changed between the check and the join, when `reconnect` could not see this socket.
    const rooms = await currentRooms(socket).catch(() => null);
    if (!isDeepStrictEqual(rooms, socket.data.rooms)) socket.disconnect(true);
  });

  function afterCommit(ctx) {
    // socket.io sends to everyone when given no rooms.
    const toRooms = (rooms, act) => rooms.length > 0 && ctx.afterCommit(() => act(io.to(rooms)));
    return {
      toProject: (projectId, change) => toRooms([`project:${projectId}`], (to) => to.emit('changed', change)),
      toUsers: (ids, change, event = 'changed') => toRooms(userRooms(ids), (to) => to.emit(event, change)),
      toEveryone: (change) => ctx.afterCommit(() => io.emit('changed', change)),
      /** Call when people's roles, projects or status change: they come back with their new rights. */
      reconnect: (ids) =>
        toRooms(userRooms(ids), (to) => {
          to.emit('changed', { topic: 'me' });
          to.disconnectSockets(true);
        }),
      endSession: (sessionId) => toRooms([`session:${sessionId}`], (to) => to.disconnectSockets(true)),
    };
  }

  return { io, afterCommit };
}
