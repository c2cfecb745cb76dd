import { buffer } from 'node:stream/consumers';
import { offThread } from '#platform/offThread.js';
import { Refusal } from '#platform/refusals.js';
import { ModelError } from '../../model/errors.js';
import { readBasis } from './basis.js';
import { lockImport, updateImport } from './records.js';

const PROGRESS_EVERY_MS = 500;

/** The import was discarded or given other choices, so this run has nothing left to do. */
class Superseded extends Error {}

function failureOf(error) {
  if (error instanceof ModelError) return { code: error.code, params: error.params, message: error.message };
  if (error instanceof Refusal) return { code: error.code, params: error.details, message: error.message };
  return undefined;
}

/** One run of an import's job, as the person who asked for it. A run can be repeated, or overtaken by a later one. */
export class ImportRun {
  #stop = new AbortController();
  #reportedAt = 0;

  constructor(api, { importId, previewNo, userId }, step, closing) {
    Object.assign(this, { api, importId, previewNo, userId, step, closing });
    this.signal = AbortSignal.any([closing, this.#stop.signal]);
  }

  transact = (work) => this.api.asUser({ userId: this.userId }, work);

  /** A transaction that happens only while the import still waits for this run. */
  whileCurrent(work, transact = this.transact) {
    return transact(async (ctx) => {
      const row = await lockImport(ctx, this.importId);
      if (row?.step !== this.step || row.previewNo !== this.previewNo) throw new Superseded();
      return work(ctx, row);
    });
  }

  report = (progress) => {
    if (performance.now() - this.#reportedAt < PROGRESS_EVERY_MS) return;
    this.#reportedAt = performance.now();
    this.whileCurrent((ctx, row) => updateImport(ctx, row, { progress })).catch((error) => {
      if (error instanceof Superseded) this.#stop.abort(error);
    });
  };

  readFile = async (key) => key && buffer(await this.api.files.read(key));

  /** Calls an export of planning.js with the project as it stands. */
  async plan(exportName, row, source) {
    const basis = await readBasis(this.transact, row.projectId);
    const input = { row, source, basis, ledger: await this.readFile(basis.ledgerKey) };
    const result = await offThread(new URL('./planning.js', import.meta.url), exportName, input, {
      signal: this.signal,
    });
    return { ...result, basis };
  }

  /** Runs `work(run, row)`, and leaves the import failed, with the cause, if it does not finish. */
  async perform(work) {
    try {
      const row = await this.whileCurrent((_ctx, current) => current, this.api.asSystem);
      await work(this, row).catch((error) => this.#fail(error));
    } catch (error) {
      if (!(error instanceof Superseded)) throw error;
    }
  }

  #fail(error) {
    // The queue runs the job again after the next start.
    if (this.closing.aborted) throw error;
    let failure = failureOf(error);
    if (error instanceof Superseded) {
      // If the import still waits, it was the person who lost sight of it.
      failure = { code: 'unavailable', params: {}, message: 'No longer available' };
    } else if (!failure) {
      this.api.log.error({ err: error }, 'import failed');
      failure = {
        code: 'server_error',
        params: {},
        message: 'Something went wrong on the server. Nothing was changed.',
      };
    }
    const failed = (ctx, row) => updateImport(ctx, row, { status: 'failed', step: null, failure });
    return this.whileCurrent(failed, this.api.asSystem);
  }
}
