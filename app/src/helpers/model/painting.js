import { LAYER, packBySerial } from '@portal/viewer/protocol.js';

// The palette's first entries. A serial that is no member's, such as a retired one's, reads as hidden.
const [HIDDEN, CONTEXT, CONTEXT_GHOST, FIRST_GROUP] = [0, 1, 2, 3];

/**
 * The page's paint command, the legend with its counts, and the members that show in full. The legend
 * counts what is in focus, so choosing one of its groups never changes its figures.
 */
export function paintMembers({ members, focused, colouring, contextColor, view }) {
  const { groups: chosen, hiddenIds, hideOthers, showSurroundings } = view;
  const legend = colouring.groups.map((group, index) => ({
    ...group,
    index,
    count: 0,
    chosen: chosen.includes(group.key),
  }));
  const byKey = new Map(legend.map((group) => [group.key, group]));
  const hidden = new Set(hiddenIds);
  const isFiltered = legend.some((group) => group.chosen);

  const classes = new Uint16Array(members.reduce((most, { serial }) => Math.max(most, serial), 0) + 1);
  for (const member of hideOthers ? [] : members) {
    if (!hidden.has(member.id))
      classes[member.serial] = FIRST_GROUP + byKey.get(colouring.keyOf(member)).index * 2 + 1;
  }
  const shown = [];
  for (const member of focused) {
    const group = byKey.get(colouring.keyOf(member));
    group.count++;
    if (hidden.has(member.id) || (isFiltered && !group.chosen)) continue;
    classes[member.serial] = FIRST_GROUP + group.index * 2;
    shown.push(member);
  }

  const solidAndGhost = ({ color }) => [LAYER.solid, LAYER.ghost].map((layer) => ({ color, layer }));
  const showsAll = shown.length === members.length;
  return {
    shown,
    legend: legend.filter((group) => group.count > 0 || group.chosen),
    paint: {
      palette: [
        { color: contextColor, layer: LAYER.hidden },
        ...[{ color: contextColor }, ...legend].flatMap(solidAndGhost),
      ],
      classes: packBySerial(classes),
      // Loose bolts would hang in the air once their members have gone.
      fasteners: showsAll ? CONTEXT : HIDDEN,
      surroundings: showSurroundings && (showsAll || !hideOthers) ? CONTEXT_GHOST : HIDDEN,
    },
  };
}
