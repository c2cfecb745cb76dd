import { memberIdIn } from '@portal/rules/production/labels.js';
import { searchKey } from '@portal/rules/production/marks.js';
import { groupsOf } from '@portal/rules/production/steps.js';
import { isUnavailable } from '../../api/ApiError';
import { membersApi } from '../../api/membersApi';
import { isOnline } from '../../redux/store';
import { findMembers } from './findMembers';
import { findMemberOnDevice, forEachProjectOnDevice, projectStore } from './projectStore';

const MOST_PIECES = 1000;

async function freshView(projectId) {
  await projectStore(projectId).catchUp();
  return projectStore(projectId).read();
}

/** With no signal, or no access, the server simply knows of nothing. */
const askServer = (ask) =>
  isOnline()
    ? ask().catch((error) => {
        if (error.code !== 'network' && !isUnavailable(error)) throw error;
      })
    : undefined;

async function findLabel(memberId, here) {
  const view = here?.byId(memberId) ? here : (await findMemberOnDevice(memberId))?.view;
  if (view) return [{ view, pieces: [view.byId(memberId)] }];

  const record = await askServer(() => membersApi.read(memberId));
  const fresh = record && (await freshView(record.projectId));
  return fresh ? [{ view: fresh, pieces: [fresh.byId(memberId) ?? record] }] : [];
}

async function findMark(text, here) {
  const key = searchKey(text);
  const isMeant = ({ mark }) => searchKey(mark) === key;
  const views = new Map(here ? [[here.project.id, here]] : []);
  if (!here) {
    await forEachProjectOnDevice(
      (view) => void (view.project.archivedAt || views.set(view.project.id, view)),
    );
    const found = await askServer(() => membersApi.search({ q: text, leading: true, limit: MOST_PIECES }));
    for (const { projectId } of found?.items.filter(isMeant) ?? []) {
      if (!views.has(projectId)) views.set(projectId, await freshView(projectId));
    }
  }

  return [...views.values()].filter(Boolean).flatMap((view) => {
    const marks = groupsOf(findMembers(view, { search: text }).filter(isMeant), (member) => member.mark);
    // "B12" may be B-12 or B1-2, but a mark typed out in full is only itself.
    const exact = marks.filter(([{ mark }]) => mark.toLowerCase() === text.toLowerCase());
    const isAmbiguous = exact.length === 0 || !/[\s-]/.test(text);
    return (isAmbiguous ? marks : exact).map((pieces) => ({ view, pieces }));
  });
}

/**
 * What a label or a typed mark stands for: `{isLabel, matches: [{view, pieces}]}`. A label is found in any
 * project; a mark only in `projectId`, if there is one.
 */
export async function findScanned(text, projectId) {
  const here = projectId && ((await projectStore(projectId).read()) ?? (await freshView(projectId)));
  const memberId = memberIdIn(text);
  return {
    isLabel: Boolean(memberId),
    matches: await (memberId ? findLabel(memberId, here) : findMark(text, here)),
  };
}
