import { idsOf } from '@portal/rules/production/steps.js';
import { useMemo, useState } from 'react';
import { toggled } from '../../helpers/toggled';
import { membersNamed } from '../../sync/production/pendingChanges';
import { findMembers } from '../../sync/production/findMembers';

const serialsOf = (members) => members.map((member) => member.serial);

const OPENING = {
  colouring: 'stage',
  /** Keys of the legend's chosen groups. None means all. */
  groups: [],
  /** What the rest gives way to: `{filter}` for findMembers, or `{ids, title}`. */
  focus: null,
  hideOthers: false,
  hiddenIds: [],
  showSurroundings: true,
  selectedIds: [],
  selectingSeveral: false,
  /** 'section' or 'replay' */
  tool: null,
  cut: null,
  flight: null,
};

/** What "Show in 3D" asks for, from a member, a list, a phase or a shipment. */
function entryFor({ memberId, memberIds, title, phase, shipmentId }, store) {
  const member = store.byId(memberId);
  if (member) return { selectedIds: [memberId], flight: { serials: [member.serial] } };
  if (Array.isArray(memberIds)) return { focus: { ids: memberIds, title }, flight: {} };
  if (phase) return { focus: { filter: { phase, unshipped: true } }, flight: {} };
  return shipmentId ? { focus: { filter: { shipmentId } }, flight: {} } : {};
}

/** What the person has chosen to see and to select, and the ways to change that. */
export function useModelView(store, params, today) {
  const opening = () => ({ ...OPENING, ...entryFor(params, store), params });
  const [view, setView] = useState(opening);
  if (view.params !== params) setView(opening());
  const change = (changes) => setView((now) => ({ ...now, ...changes }));

  const { data } = store;
  const { focus, selectedIds, selectingSeveral, hiddenIds, groups } = view;
  const focused = useMemo(
    () => (focus?.ids ? membersNamed(data, focus.ids) : findMembers(data, focus?.filter ?? {}, today)),
    [data, focus, today],
  );
  const selected = useMemo(() => membersNamed(data, selectedIds), [data, selectedIds]);
  const clearSelection = () => change({ selectedIds: [], selectingSeveral: false });

  return {
    ...view,
    focused,
    selected,
    selectedSerials: useMemo(() => serialsOf(selected), [selected]),
    change,
    clearSelection,
    toggleGroup: (key) => change({ groups: toggled(groups, key) }),
    select: (members) => change({ selectedIds: idsOf(members), selectingSeveral: members.length > 1 }),
    showEverything: () => change({ focus: null, groups: [], hiddenIds: [], flight: {} }),
    hide: (members) =>
      change({ hiddenIds: [...hiddenIds, ...idsOf(members)], selectedIds: [], selectingSeveral: false }),

    isolate: (members, title) =>
      change({ focus: { ids: idsOf(members), title }, groups: [], flight: { serials: serialsOf(members) } }),

    find(pieces) {
      const selectedNow =
        pieces.length === 1 && !selectingSeveral ? idsOf(pieces) : selectingSeveral ? selectedIds : [];
      const flight = { serials: serialsOf(pieces) };
      change({
        focus: { filter: { mark: pieces[0].mark } },
        groups: [],
        hiddenIds: [],
        cut: null,
        tool: null,
        selectedIds: selectedNow,
        flight,
      });
    },

    tap({ serial, gesture }) {
      const id = store.bySerial(serial)?.id;
      // A double tap only flies: its first tap has made the choice.
      if (gesture === 'double') return;
      if (!selectingSeveral && gesture === 'single') change({ selectedIds: id ? [id] : [] });
      // A slip into empty space must not cost a gathered selection.
      else if (id)
        change({
          selectingSeveral: true,
          selectedIds: selectingSeveral || !selectedIds.includes(id) ? toggled(selectedIds, id) : selectedIds,
        });
    },
  };
}
