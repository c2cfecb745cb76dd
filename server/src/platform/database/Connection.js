import pg from 'pg';

const MOST_PREPARED = 600;
const MOST_PREPARED_VALUES = 40;
const READ_ONLY = 'start transaction read only';
let preparedCount = 0;

/** A `pg` client that keeps its plans and, on PostgreSQL, spends fewer round trips on a transaction. */
export class Connection extends pg.Client {
  #names = new Map();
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

  /** Planning a query under row-level security often costs more than running it. */
  #nameFor(text, values) {
    if (!this.#names.has(text) && this.#names.size < MOST_PREPARED && values.length <= MOST_PREPARED_VALUES) {
      this.#names.set(text, `s${preparedCount++}`);
    }
    return this.#names.get(text);
  }

  /** These fail only when the connection does, which the next statement reports. */
  async #sendWithNext(text) {
    const { stream } = this.connection;
    stream.cork();
    setImmediate(() => stream.uncork());
    super.query(text).catch((error) => stream.destroy(error));
    return { rows: [] };
  }
}
