import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { projectsApi } from '../../api/projectsApi';
import { keptProjects, showsIn } from '../../sync/production/projectStore';
import { refreshUser } from '../../sync/session';
import { useDirectWrite } from '../useDirectWrite';
import { usePagedList } from '../usePagedList';
import { useProjectStore } from './useProjectStore';

/** With no signal and no stored list, the projects kept on the device must still be within reach. */
async function listProjects(archived, { client, queryKey }) {
  try {
    return await projectsApi.list(archived);
  } catch (error) {
    if (error.code !== 'network' || client.getQueryData(queryKey)) throw error;
    const kept = (await keptProjects()).filter((project) => Boolean(project.archivedAt) === archived);
    if (kept.length === 0) throw error;
    return kept;
  }
}

export const projectsQuery = (archived) => ({
  queryKey: ['projects', 'list', archived],
  queryFn: (context) => listProjects(archived, context),
});

/** All of the person's current projects, or their archived ones, as an array. */
export function useProjects({ archived = false, enabled = true } = {}) {
  return useQuery({ ...projectsQuery(archived), enabled });
}

/** The project of a store. While its members are still on their way, the list already knows the rest. */
export function useProjectOrListed({ project, error }, projectId) {
  const listed = useQueryClient().getQueryData(projectsQuery(false).queryKey);
  return project ?? (error ? undefined : listed?.find(({ id }) => id === projectId));
}

/** A listed project with its unsent changes counted in. */
export function useProjectWithUnsent(project) {
  const hasUnsent = useSelector((state) => state.queue.entries.some(showsIn(project.id)));
  return useProjectStore(hasUnsent ? project.id : null).project ?? project;
}

/** Creates a project, or with `projectId` changes that one. */
export function useSaveProject(projectId) {
  return useDirectWrite({
    write: (fields, options) =>
      projectId ? projectsApi.change(projectId, fields, options) : projectsApi.create(fields, options),
    topics: ({ id }) => [{ topic: 'projects', projectId: id }],
    onSuccess: () => projectId || refreshUser(),
  });
}

export function useProjectActivity(projectId) {
  return usePagedList({
    queryKey: ['projects', projectId, 'activity'],
    fetchPage: (cursor) => projectsApi.activity(projectId, cursor),
  });
}
