import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../helpers/toggled';
import { useField } from '../../hooks/useField';
import { Chip } from '../Chip';
import { ChoiceField } from '../form/ChoiceField';
import { FieldFrame } from '../form/FieldFrame';
import { TextField } from '../form/TextField';
import { Inline } from '../Inline';

const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function TimeZoneField({ form }) {
  const { t } = useTranslation();
  const field = {
    form,
    name: 'timeZone',
    label: t('accounts.company.timeZone'),
    hint: t('accounts.company.timeZoneHint'),
  };
  // Hermes cannot list the zones, so on a phone the name is typed.
  if (!Intl.supportedValuesOf) return <TextField {...field} autoCapitalize="none" autoCorrect={false} />;
  const zones = new Set([
    form.formState.defaultValues.timeZone,
    'UTC',
    ...Intl.supportedValuesOf('timeZone'),
  ]);
  return (
    <ChoiceField
      {...field}
      options={[...zones].map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))}
    />
  );
}

function WorkWeekField({ form }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(form, 'workWeek');
  return (
    <FieldFrame
      label={t('accounts.company.workWeek')}
      hint={t('accounts.company.workWeekHint')}
      error={error}
    >
      <Inline wrap style={{ rowGap: 0, columnGap: 3 }}>
        {FROM_MONDAY.map((day) => (
          <Chip
            key={day}
            label={dayjs().day(day).format('ddd')}
            selected={value.includes(day)}
            onPress={() => onChange(toggled(value, day))}
            style={{ paddingHorizontal: 4 }}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}

/** The company's name, under the field `name`, with its time zone and work week. */
export function CompanyFields({ form, name }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField form={form} name={name} label={t('accounts.company.name')} />
      <TimeZoneField form={form} />
      <WorkWeekField form={form} />
    </>
  );
}
