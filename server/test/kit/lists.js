/** A member list of `count` pieces, each with a mark of its own. */
export function memberList(count) {
  const rows = Array.from(
    { length: count },
    (_, n) => `B-${n + 1},1,H-400x200,${100 + (n % 400)},${1 + (n % 4)}`,
  );
  return { name: 'members.csv', bytes: ['Mark,Qty,Profile,Unit Weight (kg),Phase', ...rows].join('\n') };
}
