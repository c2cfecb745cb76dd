import { FIELDS } from '@portal/rules/approvals/schemas.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLeaveQuote } from '../../hooks/approvals/useLeave';
import { Banner } from '../Banner';
import { DateField } from '../form/DateField';
import { TextField } from '../form/TextField';
import { ToggleField } from '../form/ToggleField';

function LeaveQuote({ dates }) {
  const { t } = useTranslation();
  const { data } = useLeaveQuote(dates, FIELDS.leave.safeParse(dates).success);
  if (!data) return null;
  if (data.days === 0) return <Banner tone="warning" message={t('errors.no_working_day')} />;
  return (
    <Banner
      tone={data.years.some(({ days, remaining }) => days > remaining) ? 'warning' : 'info'}
      title={t('approvals.workingDays', { count: data.days })}
      message={data.years
        .map(({ year, remaining }) => t('approvals.leftIn', { count: remaining, year }))
        .join(' · ')}
    />
  );
}

export function LeaveFields({ form }) {
  const { t } = useTranslation();
  const { startDate, endDate, halfDay } = useWatch({ control: form.control, name: 'fields' });

  function keepEndInStep(first, isHalf) {
    if (first && (isHalf || !endDate || endDate < first)) form.setValue('fields.endDate', first);
  }

  return (
    <>
      <ToggleField
        form={form}
        name="fields.halfDay"
        label={t('approvals.halfDay')}
        onChange={(isHalf) => keepEndInStep(startDate, isHalf)}
      />
      <DateField
        form={form}
        name="fields.startDate"
        label={halfDay ? t('approvals.date') : t('approvals.firstDay')}
        onChange={(first) => keepEndInStep(first, halfDay)}
      />
      {!halfDay && (
        <DateField
          form={form}
          name="fields.endDate"
          label={t('approvals.lastDay')}
          min={startDate ?? undefined}
        />
      )}
      <LeaveQuote dates={{ startDate, endDate, halfDay }} />
      <TextField form={form} name="fields.reason" label={t('common.reason')} optional multiline />
    </>
  );
}
