import { groupsOf } from '@portal/rules/production/steps.js';
import { useCallback, useMemo, useState } from 'react';
import { findMembers } from '../../sync/production/findMembers';
import { membersNamed } from '../../sync/production/pendingChanges';
import { useCompanyToday } from './useProjectStore';

// The list is given rows a page at a time, so that its own work does not grow with the project.
const PAGE = 60;
const NOBODY = new Set();

/** A project's members under a filter: `found`, and the `rows` to draw, which are members or groups of a mark. */
export function useMemberList({ data: view }, initialFilter = {}) {
  const today = useCompanyToday();
  const [{ filter, shown }, setState] = useState({ filter: initialFilter, shown: PAGE });
  const found = useMemo(() => (view ? findMembers(view, filter, today) : []), [view, filter, today]);
  const all = useMemo(() => {
    if (!filter.grouped) return found;
    return groupsOf(found, (member) => member.mark).map((pieces) => ({ id: pieces[0].mark, pieces }));
  }, [found, filter.grouped]);

  return {
    today,
    filter,
    found,
    rows: useMemo(() => all.slice(0, shown), [all, shown]),
    changeFilter: useCallback(
      (changes) => setState((now) => ({ filter: { ...now.filter, ...changes }, shown: PAGE })),
      [],
    ),
    clearFilter: () => setState({ filter: { grouped: filter.grouped }, shown: PAGE }),
    showMore: () => shown < all.length && setState({ filter, shown: shown * 2 }),
  };
}

/** Ticked members. They stay ticked through a change of search, so a batch can be gathered from several. */
export function useMemberSelection({ data: view }) {
  const [ids, setIds] = useState(NOBODY);
  const select = useCallback((members, checked) => {
    setIds((before) => {
      const after = new Set(before);
      members.forEach(({ id }) => (checked ? after.add(id) : after.delete(id)));
      return after;
    });
  }, []);
  return {
    select,
    members: useMemo(() => (view ? membersNamed(view, [...ids]) : []), [view, ids]),
    has: (member) => ids.has(member.id),
    clear: () => setIds(NOBODY),
  };
}
