import { calendarDate } from '@portal/rules/schedule/events.js';
import { WEEKDAYS } from '@portal/rules/schedule/repeatRule.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isPattern, monthlyWay, monthlyWays, weekdayCode } from '../../helpers/schedule/eventForm';
import { daysText, everyText, UNIT_OF_FREQ, weekdayName } from '../../helpers/schedule/wording';
import { Chip } from '../Chip';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { FieldFrame } from '../form/FieldFrame';
import { NumberField } from '../form/NumberField';
import { Inline } from '../Inline';

const WATCHED = ['freq', 'weekdays', 'monthlyBy', 'ends', 'startDate'];

function Chips({ label, children }) {
  return (
    <FieldFrame label={label}>
      <Inline style={styles.chips}>{children}</Inline>
    </FieldFrame>
  );
}

function PatternFields({ form }) {
  const { t } = useTranslation();
  const [freq, weekdays, monthlyBy, ends, startDate] = useWatch({ control: form.control, name: WATCHED });
  const set = (name, value) => form.setValue(name, value, { shouldDirty: true });
  const hasStart = calendarDate.safeParse(startDate).success;
  const chosen = weekdays.length > 0 || !hasStart ? weekdays : [weekdayCode(startDate)];
  const toggled = (code) => WEEKDAYS.filter((each) => chosen.includes(each) !== (each === code));

  return (
    <>
      <NumberField
        whole
        form={form}
        name="interval"
        label={t('schedule.event.interval')}
        unit={t(`schedule.event.units.${UNIT_OF_FREQ[freq]}`)}
      />
      {freq === 'WEEKLY' && (
        <Chips label={t('schedule.event.onDays')}>
          {WEEKDAYS.map((code) => (
            <Chip
              key={code}
              label={weekdayName(code, 'letter')}
              aria-label={weekdayName(code)}
              selected={chosen.includes(code)}
              onPress={() => set('weekdays', toggled(code))}
            />
          ))}
        </Chips>
      )}
      {freq === 'MONTHLY' && hasStart && (
        <Chips label={t('schedule.event.monthlyBy')}>
          {Object.entries(monthlyWays(startDate)).map(([way, parts]) => (
            <Chip
              key={way}
              label={daysText({ FREQ: freq, ...parts })}
              selected={way === monthlyWay(monthlyBy, startDate)}
              onPress={() => set('monthlyBy', way)}
            />
          ))}
        </Chips>
      )}
      <ChoiceField
        segments
        form={form}
        name="ends"
        label={t('schedule.event.repeatEnd')}
        options={['never', 'on', 'after'].map((value) => ({
          value,
          label: t(`schedule.event.endKinds.${value}`),
        }))}
      />
      {ends === 'on' && (
        <DateField form={form} name="until" min={startDate} label={t('schedule.event.lastDate')} />
      )}
      {ends === 'after' && <NumberField whole form={form} name="count" label={t('schedule.event.count')} />}
    </>
  );
}

export function RepeatFields({ form }) {
  const { t } = useTranslation();
  const freq = useWatch({ control: form.control, name: 'freq' });
  const options = [
    { value: 'none', label: t('schedule.noRepeat') },
    ...Object.entries(UNIT_OF_FREQ).map(([value, unit]) => ({ value, label: everyText(unit) })),
    form.formState.defaultValues.freq === 'imported' && {
      value: 'imported',
      label: t('schedule.event.asImported'),
    },
  ];
  return (
    <>
      <ChoiceField form={form} name="freq" label={t('schedule.repeat')} options={options.filter(Boolean)} />
      {isPattern(freq) && <PatternFields form={form} />}
    </>
  );
}

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap', rowGap: 0, columnGap: 6 } });
