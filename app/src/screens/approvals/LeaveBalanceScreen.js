import { grantInput } from '@portal/rules/approvals/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/form/NumberField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Card } from '../../components/Card';
import { QueryState } from '../../components/QueryState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { usePerson } from '../../hooks/accounts/usePeople';
import { useAbilities, useSession } from '../../hooks/accounts/useSession';
import { useGrantLeave, useLeaveBalance } from '../../hooks/approvals/useLeave';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../libs/toast';

function GrantForm({ balance: { userId, year, granted } }) {
  const { t } = useTranslation();
  const grant = useGrantLeave();
  const form = useForm({
    schema: grantInput,
    values: { granted },
    errorFields: { leave_taken: 'granted' },
    async onSubmit(values) {
      await grant.mutateAsync({ userId, year, ...values });
      showToast(t('common.saved'));
    },
  });
  return (
    <>
      <NumberField form={form} name="granted" label={t('approvals.grantFor', { year })} submits />
      <SubmitButton form={form} />
    </>
  );
}

export default function LeaveBalanceScreen({ route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { administer } = useAbilities();
  const userId = route.params?.userId ?? user?.id;
  const person = usePerson(route.params?.userId);
  const thisYear = new Date().getFullYear();
  const [year, setYear] = useState(thisYear);
  const query = useLeaveBalance(userId, year);
  const years = [thisYear - 1, thisYear, thisYear + 1].map((value) => ({ value, label: String(value) }));

  return (
    <Screen title={t('approvals.balance')} subtitle={person.data?.name} onRefresh={query.refetch}>
      <Segments label={t('approvals.year')} options={years} value={year} onChange={setYear} />
      <QueryState query={query}>
        {(balance) => (
          <>
            <Card>
              <Text variant="caption">{t('approvals.balanceOf.remaining')}</Text>
              <Text variant="display">{t('approvals.days', { count: balance.remaining })}</Text>
            </Card>
            <RowGroup>
              {['granted', 'used', 'pending'].map((key) => (
                <Row
                  key={key}
                  title={t(`approvals.balanceOf.${key}`)}
                  value={t('approvals.days', { count: balance[key] })}
                />
              ))}
            </RowGroup>
            {(administer || userId !== user?.id) && <GrantForm key={year} balance={balance} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
