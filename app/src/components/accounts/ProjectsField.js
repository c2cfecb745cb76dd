import { useTranslation } from 'react-i18next';
import { joinParts } from '../../helpers/format';
import { useGrantableProjects } from '../../hooks/accounts/usePeople';
import { ChoiceField } from '../form/ChoiceField';

/** Picks `projectIds`. Projects that this admin cannot grant are not offered, and stay as they are. */
export function ProjectsField({ form, partnerCompanyId, hint }) {
  const { t } = useTranslation();
  const projects = useGrantableProjects();
  const chosen = form.watch('projectIds');
  const all = projects.data ?? [];
  const isClosed = (project) => partnerCompanyId && !project.partnerCompanyIds.includes(partnerCompanyId);
  const closed = all.filter((project) => chosen.includes(project.id) && isClosed(project));
  const others = projects.data ? chosen.filter((id) => !all.some((project) => project.id === id)).length : 0;
  const notes = joinParts(
    hint,
    closed.length > 0 &&
      t('accounts.access.closedProjects', { names: closed.map(({ name }) => name).join(', ') }),
    others > 0 && t('accounts.access.otherProjects', { count: others }),
  );
  return (
    <ChoiceField
      multiple
      form={form}
      name="projectIds"
      label={t('accounts.access.projects')}
      hint={notes}
      query={projects}
      empty={t('accounts.access.noProjects')}
      options={all.map((project) => ({
        value: project.id,
        label: project.name,
        hint: joinParts(project.code, isClosed(project) && t('accounts.access.notListed')),
      }))}
    />
  );
}
