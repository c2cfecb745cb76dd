import pg from 'pg';

const MOST_PREPARED = 600;
const MOST_PREPARED_VALUES = 40;
const READ_ONLY = 'start transaction read only';
let preparedCount = 0;

/** A statement with a prepared one in front of it. One Sync ends both, so they are one transaction. */
class Pair extends pg.Query {
  #first;

  constructor(first, { name, text, values }, callback) {
    super(text, values, callback);
    Object.assign(this, { name, queryMode: 'extended' });
    this.#first = first;
  }

  prepare(connection) {
    connection.bind(this.#first);
    connection.describe({ type: 'P' });
    connection.execute();
    super.prepare(connection);
  }
}

/** A `pg` client that keeps its plans and, on PostgreSQL, spends fewer round trips on a transaction. */
export class Connection extends pg.Client {
  #names = new Map();
  #leading = new Set();
  #lost;
  #readOnly = false;

  constructor(options) {
    super(options);
    this.on('error', (error) => (this.#lost ??= error));
  }

  query(text, values) {
    // The rollback that follows a lost connection then reports the cause, such as a full disk.
    if (this.#lost) return Promise.reject(this.#lost);
    if (values?.length > 0) return super.query({ name: this.#nameFor(text, values), text, values });

    const begins = text === 'begin' || text === READ_ONLY;
    if (begins) this.#readOnly = text === READ_ONLY;
    const answerMatters = !begins && !(text === 'commit' && this.#readOnly);
    return this.pipeline && !answerMatters ? this.#sendWithNext(text) : super.query(text);
  }

  /** The results of two statements, in one round trip. `first` has text values, and is harmless by itself. */
  async queryPair(first, { text, values }) {
    if (this.#lost) throw this.#lost;
    if (!this.#leading.has(first.name)) {
      await super.query(first);
      this.#leading.add(first.name);
    }
    const second = { name: this.#nameFor(text, values), text, values };
    return new Promise((resolve, reject) => {
      const settle = (error, results) => (error ? reject(error) : resolve(results));
      super.query(new Pair({ statement: first.name, values: first.values }, second, settle));
    });
  }

  /** Planning a query under row-level security often costs more than running it. */
  #nameFor(text, values) {
    if (!this.#names.has(text) && this.#names.size < MOST_PREPARED && values.length <= MOST_PREPARED_VALUES) {
      this.#names.set(text, `s${preparedCount++}`);
    }
    return this.#names.get(text);
  }

  /** Whatever is sent in this turn of the event loop goes out in one write. */
  holdWrites() {
    const { stream } = this.connection;
    stream.cork();
    setImmediate(() => stream.uncork());
    return this;
  }

  /** These fail only when the connection does, which the next statement reports. */
  async #sendWithNext(text) {
    this.holdWrites();
    super.query(text).catch((error) => this.connection.stream.destroy(error));
    return { rows: [] };
  }
}
