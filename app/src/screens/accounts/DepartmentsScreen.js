import { departmentInput } from '@portal/rules/accounts/schemas.js';
import { Building2 } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { UnitList } from '../../components/accounts/UnitList';
import { ChoiceField } from '../../components/form/ChoiceField';
import { usePeople } from '../../hooks/accounts/usePeople';

function AdminsField({ form, unit }) {
  const { t } = useTranslation();
  const reviewers = usePeople({ role: 'signup.review', status: 'active', limit: 1000 });
  const options = new Map(
    unit.adminUserIds.map((value, index) => [value, { value, label: unit.adminNames[index] }]),
  );
  for (const { id, name, departmentName } of reviewers.items)
    options.set(id, { value: id, label: name, hint: departmentName });
  return (
    <ChoiceField
      multiple
      optional
      form={form}
      name="adminUserIds"
      label={t('accounts.departments.admins')}
      hint={t('accounts.departments.adminsHint')}
      query={reviewers}
      options={[...options.values()]}
    />
  );
}

export default function DepartmentsScreen() {
  const { t } = useTranslation();
  return (
    <UnitList
      resource="departments"
      peopleFilter="departmentId"
      icon={Building2}
      schema={departmentInput}
      blank={{ name: '', adminUserIds: [] }}
      MoreFields={AdminsField}
      subtitleOf={({ adminNames }) =>
        adminNames.length > 0
          ? t('accounts.departments.adminNames', { names: adminNames.join(', ') })
          : t('accounts.departments.noAdmin')
      }
      texts={{
        title: t('accounts.departments.title'),
        add: t('accounts.departments.add'),
        empty: t('accounts.departments.empty'),
      }}
    />
  );
}
