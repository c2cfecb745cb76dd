import { userChanges } from '@portal/rules/accounts/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessFields } from '../../components/accounts/AccessFields';
import { ChoiceField } from '../../components/form/ChoiceField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { namedOptions } from '../../helpers/accounts';
import { useUnits } from '../../hooks/accounts/useOrganisation';
import { useChangePerson, usePerson } from '../../hooks/accounts/usePeople';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../libs/toast';

const FIELDS = ['name', 'phone', 'departmentId', 'roles', 'projectIds', 'administeredDepartmentIds'];

function PersonForm({ person, onSaved }) {
  const { t } = useTranslation();
  const departments = useUnits('departments');
  const change = useChangePerson();
  const [before] = useState(() => Object.fromEntries(FIELDS.map((field) => [field, person[field]])));
  const form = useForm({
    schema: userChanges,
    defaultValues: before,
    async onSubmit(values) {
      // Only what was edited is sent, so that another admin's change to the rest stands.
      const edited = Object.entries(values).filter(
        ([field, value]) => String(value) !== String(before[field]),
      );
      await change.mutateAsync({ id: person.id, ...Object.fromEntries(edited) });
      showToast(t('common.saved'));
      onSaved();
    },
  });
  useLeaveGuard(form);
  return (
    <Screen title={t('accounts.person.edit')} subtitle={person.name} footer={<SubmitButton form={form} />}>
      <AccessFields form={form} person={person} />
      <ChoiceField
        form={form}
        name="departmentId"
        label={t('accounts.department')}
        query={departments}
        options={namedOptions(departments.data?.filter(({ administered }) => administered))}
      />
      <TextField form={form} name="name" label={t('accounts.name')} />
      <TextField optional form={form} name="phone" label={t('accounts.phone')} inputMode="tel" />
    </Screen>
  );
}

export default function EditPersonScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = usePerson(route.params.userId);
  // The form starts from the server's answer of now, never from a copy that another admin has outdated.
  const fresh = query.isFetchedAfterMount ? query : { data: undefined };
  return (
    <LoadedScreen query={fresh} title={t('accounts.person.edit')}>
      {(person) => <PersonForm person={person} onSaved={navigation.goBack} />}
    </LoadedScreen>
  );
}
