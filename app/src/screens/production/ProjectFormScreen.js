import { projectInput } from '@portal/rules/production/inputs.js';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DraftNote } from '../../components/form/DraftNote';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { useUnits } from '../../hooks/accounts/useOrganisation';
import { useSaveProject } from '../../hooks/production/useProjects';
import { useProjectStore } from '../../hooks/production/useProjectStore';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../libs/toast';

function ProjectForm({ project, title, navigation }) {
  const { t } = useTranslation();
  const save = useSaveProject(project?.id);
  const partners = useUnits('partner-companies');
  const { code = '', name = '', client = '', partnerCompanyIds = [] } = project ?? {};
  const form = useForm({
    schema: projectInput,
    defaultValues: { code, name, client, partnerCompanyIds },
    draftKey: `project-${project?.id ?? 'new'}`,
    errorFields: { code_taken: 'code' },
    async onSubmit(values) {
      const { id } = await save.mutateAsync(values);
      if (!project) return navigation.replace('Project', { projectId: id });
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={title}
      footer={<SubmitButton form={form} title={project ? undefined : t('projects.createButton')} />}
    >
      <DraftNote form={form} />
      <TextField form={form} name="name" label={t('projects.fields.name')} />
      <TextField
        form={form}
        name="code"
        label={t('projects.fields.code')}
        hint={t('projects.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField form={form} name="client" label={t('projects.fields.client')} optional submits />
      <ChoiceField
        form={form}
        name="partnerCompanyIds"
        label={t('projects.fields.partners')}
        hint={t('projects.partnersHint')}
        empty={t('projects.noPartners')}
        query={partners}
        options={partners.data?.map(({ id, name: label }) => ({ value: id, label }))}
        multiple
        optional
      />
    </Screen>
  );
}

export default function ProjectFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const projectId = route.params?.projectId;
  const store = useProjectStore(projectId);
  const title = t(projectId ? 'projects.edit' : 'projects.create');
  const form = () => <ProjectForm project={store.project} title={title} navigation={navigation} />;
  return projectId ? (
    <LoadedScreen query={store} title={title}>
      {form}
    </LoadedScreen>
  ) : (
    form()
  );
}
