import { createSignal } from '../helpers/signal';
import { fileStore } from '../libs/fileStore';
import { cachePlace, currentUserId, projectPlace } from './personal';
import { queryClient } from './queryClient';

/** Emits a project's id when this person loses it, before its files go. */
export const projectLost = createSignal();

export const projectsOnDevice = async () => fileStore.list(`${cachePlace(currentUserId())}/projects`);

/** Removes a project's members, models, drawings and every cached answer that names it. */
export async function forgetProject(projectId) {
  const place = projectPlace(currentUserId(), projectId);
  await projectLost.emit(projectId);
  await fileStore.removeFolder(place);
  const predicate = ({ queryKey, state }) =>
    state.data !== undefined && JSON.stringify([queryKey, state.data]).includes(projectId);
  queryClient.removeQueries({ predicate, type: 'inactive' });
  queryClient.resetQueries({ predicate });
}

export async function keepOnlyProjects(projectIds, formerIds = []) {
  const known = new Set([...(await projectsOnDevice()), ...formerIds]);
  await Promise.all([...known].filter((id) => !projectIds.includes(id)).map(forgetProject));
}
