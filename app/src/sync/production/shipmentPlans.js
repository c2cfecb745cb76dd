import { planStatus } from '@portal/rules/production/departure.js';
import { shipmentChanges } from '@portal/rules/production/inputs.js';
import { planCancel, planLoadChange, planScan, planUnload } from '@portal/rules/production/loading.js';

const NOTHING = { steps: [] };
const UNSENT = { loadNo: null, status: 'planned', departedAt: null, deliveredAt: null, flagged: false };

export const shipmentIn = (view, shipmentId) => view.shipments.find(({ id }) => id === shipmentId);

export const membersOn = (view, shipmentId) =>
  view.members.filter((member) => member.shipmentId === shipmentId);

/** The members that are still there, of these ids. */
export const membersNamed = (view, ids = []) => ids.map(view.byId).filter(Boolean);

const changed = (view, shipment, changes) =>
  view.shipments.map((other) => (other === shipment ? { ...shipment, ...changes } : other));

/** A change to a shipment that has since been cancelled shows nothing. */
const ofShipment =
  (plan) =>
  (view, body, who, { shipmentId }) => {
    const shipment = shipmentIn(view, shipmentId);
    return shipment ? plan(view, shipment, body, who) : NOTHING;
  };

/** How each queued change to a shipment shows before the server has it. See pendingChanges.js. */
export const SHIPMENT_PLANS = {
  planLoad(view, body) {
    if (shipmentIn(view, body.id)) return NOTHING;
    const { id, projectId } = body;
    const shipment = { ...UNSENT, capacityKg: null, ...shipmentChanges.parse(body), id, projectId };
    const plan = planLoadChange(shipment, { add: membersNamed(view, body.memberIds), remove: [] }, body);
    return { ...plan, shipments: [...view.shipments, shipment] };
  },

  editLoad: ofShipment((view, shipment, body) => ({
    steps: [],
    shipments: changed(view, shipment, shipmentChanges.parse(body)),
  })),

  cancelLoad: ofShipment((view, shipment) => {
    const plan = planCancel(shipment, membersOn(view, shipment.id));
    return plan.refusal ? plan : { ...plan, shipments: view.shipments.filter((other) => other !== shipment) };
  }),

  changeLoad: ofShipment((view, shipment, body) => {
    const members = { add: membersNamed(view, body.add), remove: membersNamed(view, body.remove) };
    return planLoadChange(shipment, members, body);
  }),

  scan: ofShipment((view, shipment, body, who) =>
    planScan(shipment, membersOn(view, shipment.id), membersNamed(view, body.memberIds), body, who),
  ),

  unload: ofShipment((view, shipment, body) =>
    planUnload(shipment, membersNamed(view, body.memberIds), body),
  ),

  status: ofShipment((view, shipment, body, who) => {
    const plan = planStatus(
      shipment,
      membersOn(view, shipment.id),
      membersNamed(view, body.leftIds),
      body,
      who,
    );
    return { ...plan, shipments: changed(view, shipment, plan.changes) };
  }),
};
