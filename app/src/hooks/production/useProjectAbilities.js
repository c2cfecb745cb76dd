import { useAbilities } from '../accounts/useSession';

/** What this person may do in the project. An archived one is only read. */
export function useProjectAbilities(project) {
  const abilities = useAbilities();
  return project && !project.archivedAt ? abilities : {};
}
