import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Calendar, Clock } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { formatDate } from '../../helpers/format';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { PickerBox } from './PickerBox';

const MODES = {
  date: { icon: Calendar, pattern: 'YYYY-MM-DD', toDate: (date) => dayjs(date).toDate(), show: formatDate },
  // On a day with no clock change, so that every time exists.
  time: {
    icon: Clock,
    pattern: 'HH:mm',
    toDate: (time) => dayjs(`2001-01-15T${time}`).toDate(),
    show: String,
  },
};

/** The system's picker for a `YYYY-MM-DD` date or, with `mode="time"`, an `HH:mm` time. */
export function MomentInput({ mode = 'date', value, onChange, min, max, optional, ...box }) {
  const { t, i18n } = useTranslation();
  const { colors, dark } = useTheme();
  const [picking, setPicking] = useState(null);
  const { icon, pattern, toDate, show } = MODES[mode];
  const choose = (date) => onChange(dayjs(date).format(pattern));
  const picker = {
    mode,
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
  };

  function open() {
    Keyboard.dismiss();
    const now = dayjs().format(pattern);
    const start = toDate(value || (min && min > now ? min : max && max < now ? max : now));
    if (Platform.OS === 'ios') setPicking(start);
    else
      DateTimePickerAndroid.open({
        ...picker,
        value: start,
        is24Hour: true,
        onValueChange: (_event, date) => choose(date),
      });
  }

  function finish() {
    choose(picking);
    setPicking(null);
  }

  return (
    <>
      <PickerBox
        {...box}
        icon={icon}
        text={value && show(value)}
        onPress={open}
        onClear={optional ? () => onChange(null) : undefined}
      />
      {picking && (
        <Sheet
          title={box.label}
          onClose={() => setPicking(null)}
          footer={<Button title={t('common.done')} onPress={finish} />}
        >
          <DateTimePicker
            {...picker}
            value={picking}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={i18n.language}
            accentColor={colors.button}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setPicking(date)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
