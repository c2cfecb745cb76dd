import { fromColumns } from '@portal/rules/production/feed.js';
import { projectsApi } from '../../api/projectsApi';
import { createTurns } from '../../helpers/concurrency';
import { tableOf, tableOfSorted, withChanges } from './memberTable';
import { projectFile } from './projectFile';

const MOST_RECENT_CHANGES = 1000;

function merged(items, changed, removedIds) {
  const replaced = new Set([...removedIds, ...changed.map((item) => item.id)]);
  return [...items.filter((item) => !replaced.has(item.id)), ...changed];
}

function headAfter(head, changes, changed) {
  const { epoch, version, project, full } = changes;
  const before = full ? { baseVersion: version, shipments: [], changed: [], removedIds: [] } : head;
  const back = new Set(changed.map((member) => member.id));
  return {
    epoch,
    version,
    project,
    baseVersion: before.baseVersion,
    shipments: merged(before.shipments, changes.shipments, changes.removedShipmentIds),
    changed: full ? [] : merged(before.changed, changed, changes.removedIds),
    removedIds: [...before.removedIds.filter((id) => !back.has(id)), ...changes.removedIds],
  };
}

/**
 * The server's state of one project, as this device last saw it. `head` is always read; `table` only when
 * the members are wanted, so a project that nobody is looking at is kept current for almost nothing.
 */
export class ProjectCopy {
  head = null;
  table = null;
  closed = false;

  constructor(userId, projectId, onChange) {
    this.projectId = projectId;
    this.file = projectFile(userId, projectId);
    this.onChange = onChange;
    this.turns = createTurns();
    this.ready = this.file.readHead().then((head) => (this.head = head));
  }

  inTurn(task) {
    return this.turns('copy', () => this.ready.then(() => this.closed || task()));
  }

  /** Reads the members from the device, if they are there. */
  load() {
    return this.inTurn(() => this.readTable());
  }

  async readTable() {
    if (this.table || !this.head) return;
    const members = await this.file.readMembers(this.head);
    if (members) this.table = withChanges(tableOfSorted(members), this.head.changed, this.head.removedIds);
    else this.head = null;
    this.onChange();
  }

  /** Fetches what changed. The wait for the network holds no turn, so it never delays `load`. */
  async catchUp() {
    await this.ready;
    const from = this.head;
    const changes = await projectsApi.changesSince(this.projectId, from ?? undefined);
    if (from && !changes.full && changes.version === from.version) return;
    const fitted = await this.inTurn(() => this.take(changes, from));
    if (!fitted) await this.catchUp();
  }

  /** False if the stored members turned out to be unreadable, and everything must be fetched. */
  async take(changes, from) {
    const changed = fromColumns(changes.members);
    const rewrite =
      changes.full || from.changed.length + from.removedIds.length + changed.length > MOST_RECENT_CHANGES;
    if (rewrite && !changes.full) await this.readTable();
    if (!changes.full && this.head !== from) return false;

    this.head = headAfter(from, changes, changed);
    this.table = changes.full
      ? tableOf(changed)
      : this.table && withChanges(this.table, changed, changes.removedIds);
    this.onChange();
    // With the device full, the project still works until the app is closed.
    await this.save(rewrite).catch(() => {});
    return true;
  }

  async save(rewrite) {
    if (rewrite) {
      await this.file.writeMembers(this.head, this.table.members);
      Object.assign(this.head, { baseVersion: this.head.version, changed: [], removedIds: [] });
    }
    await this.file.writeHead(this.head);
  }

  /** Resolves once nothing more will be written. */
  close() {
    this.closed = true;
    return this.inTurn();
  }
}
