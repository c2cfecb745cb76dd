import { addDays, weekdayOf } from '@portal/rules/schedule/days.js';
import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip';

/** The usual due dates, for a `ChipBar`. Next week starts on Monday. */
export function DateChips({ today, value, onChange }) {
  const { t } = useTranslation();
  const choices = {
    'common.today': today,
    'common.tomorrow': addDays(today, 1),
    'todos.nextWeek': addDays(today, 8 - weekdayOf(today)),
    'todos.noDate': null,
  };
  return Object.entries(choices).map(([label, date]) => (
    <Chip key={label} label={t(label)} selected={date === value} onPress={() => onChange(date)} />
  ));
}
