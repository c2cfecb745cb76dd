/**
 * Gives `(work) => result` for statements that are each a whole transaction. Those that come in one turn of
 * the event loop share a connection and one write to it, which costs both ends less than waking one for each.
 */
export function sharedTrips(pool) {
  let boarding;

  function openTrip() {
    const connecting = pool.connect().then((client) => client.holdWrites());
    setImmediate(() => (boarding = undefined));
    return { connecting, riders: 0 };
  }

  return async (work) => {
    // An embedded database takes one statement at a time, so nothing joins there.
    const trip = pool.options.pipeline ? (boarding ??= openTrip()) : openTrip();
    trip.riders += 1;
    const client = await trip.connecting;
    try {
      return await work(client);
    } finally {
      trip.riders -= 1;
      if (trip.riders === 0) {
        if (boarding === trip) boarding = undefined;
        client.release();
      }
    }
  };
}
