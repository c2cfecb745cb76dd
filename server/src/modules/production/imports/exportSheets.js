import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { dateIn } from '#rules/common/dates.js';
import { listShipments } from '../shipmentReads.js';

const PAGE = 4000;

const column = (heading, key, type = 'text', width = 16) => ({ heading, key, type, width });

// The importer reads the first eight by these headings, and none of the rest.
const MEMBER_COLUMNS = [
  column('Mark', 'mark'),
  column('Qty', 'quantity', 'integer', 6),
  column('Drawing No', 'drawingNo'),
  column('Profile', 'profile', 'text', 24),
  column('Unit Weight (kg)', 'weightKg', 'number'),
  column('Phase', 'phase', 'text', 10),
  column('Stage', 'stage', 'text', 12),
  column('Planned Ship Date', 'plannedShipDate', 'date', 18),
  column('On Hold', 'hold', 'text', 9),
  column('Load', 'loadNo', 'integer', 7),
  column('Fabricated On', 'fabricatedOn', 'date'),
  column('Painted On', 'paintedOn', 'date'),
  column('Inspected On', 'inspectedOn', 'date'),
  column('Shipped On', 'shippedOn', 'date'),
];

const LOAD_COLUMNS = [
  column('Load', 'loadNo', 'integer', 7),
  column('Date', 'date', 'date', 12),
  column('Truck No', 'truckNo'),
  column('Destination', 'destination', 'text', 30),
  column('Status', 'status', 'text', 12),
  column('Members', 'memberCount', 'integer', 10),
  column('Weight (kg)', 'totalWeightKg', 'number'),
  column('Capacity (kg)', 'capacityKg', 'number'),
  column('Departed On', 'departedOn', 'date'),
  column('Delivered On', 'deliveredOn', 'date'),
];

const CARGO_COLUMNS = ['loadNo', 'mark', 'drawingNo', 'profile', 'weightKg', 'phase', 'stage'].map((key) =>
  MEMBER_COLUMNS.find((each) => each.key === key),
);

const sheet = (name, columns, items) => ({
  name,
  columns,
  rows: items.map((item) => columns.map(({ key }) => item[key])),
});

/** A transaction for each page, so that a large export does not hold the database. */
async function everyPage(transact, readPage) {
  const items = [];
  let cursor;
  do {
    const page = await transact((ctx) => readPage(ctx, { limit: PAGE, cursor }));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

const membersOf = (ctx, projectId) =>
  ctx.db
    .selectFrom('members')
    .select(['mark', 'drawingNo', 'profile', 'weightKg', 'phase', 'stage', 'plannedShipDate'])
    .select(['fabricatedOn', 'paintedOn', 'inspectedOn', 'shippedOn'])
    .select([sql`1`.as('quantity'), sql`case when held then 'yes' end`.as('hold')])
    .select(sql`(select load_no from shipments where id = shipment_id)`.as('loadNo'))
    .where('projectId', '=', projectId)
    .where('retiredAt', 'is', null);

const inMarkOrder = (query, page) => pageOf(query, page, ['orderKey', 'serial']);

export async function memberSheets(transact, projectId) {
  const members = await everyPage(transact, (ctx, page) => inMarkOrder(membersOf(ctx, projectId), page));
  return [sheet('Members', MEMBER_COLUMNS, members)];
}

export async function shipmentSheets(transact, projectId) {
  const loads = await everyPage(transact, async (ctx, page) => {
    const { items, nextCursor } = await listShipments(ctx, { projectId, order: 'asc', ...page });
    const dayOf = (at) => at && dateIn(new Date(at), ctx.user.timeZone);
    const described = (load) => ({
      ...load,
      memberCount: load.memberIds.length,
      departedOn: dayOf(load.departedAt),
      deliveredOn: dayOf(load.deliveredAt),
    });
    return { items: items.map(described), nextCursor };
  });
  const cargo = await everyPage(transact, (ctx, page) =>
    inMarkOrder(membersOf(ctx, projectId).where('shipmentId', 'is not', null), page),
  );
  cargo.sort((a, b) => a.loadNo - b.loadNo);
  return [sheet('Shipments', LOAD_COLUMNS, loads), sheet('Members', CARGO_COLUMNS, cargo)];
}
