import { companyInput } from '@portal/rules/accounts/schemas.js';
import { useTranslation } from 'react-i18next';
import { CompanyFields } from '../../components/accounts/CompanyFields';
import { DraftNote } from '../../components/form/DraftNote';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/Screen';
import { useChangeCompany } from '../../hooks/accounts/useOrganisation';
import { useSession } from '../../hooks/accounts/useSession';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../libs/toast';

export default function CompanyScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, timeZone, workWeek } = useSession().user.company;
  const change = useChangeCompany();
  const form = useForm({
    schema: companyInput,
    defaultValues: { name, timeZone, workWeek },
    draftKey: 'company',
    async onSubmit(values) {
      await change.mutateAsync(values);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <Screen title={t('accounts.company.settings')} footer={<SubmitButton form={form} />}>
      <DraftNote form={form} />
      <CompanyFields form={form} name="name" />
    </Screen>
  );
}
