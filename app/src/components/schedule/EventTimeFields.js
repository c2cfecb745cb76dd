import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deviceZone } from '../../helpers/schedule/deviceDays';
import { endAfterMove } from '../../helpers/schedule/eventForm';
import { FieldPair } from '../form/FieldPair';
import { DateField } from '../form/DateField';
import { TimeField } from '../form/TimeField';
import { ToggleField } from '../form/ToggleField';
import { Text } from '../Text';

export function EventTimeFields({ form, timeZone }) {
  const { t } = useTranslation();
  const [allDay, startDate, startTime] = useWatch({
    control: form.control,
    name: ['allDay', 'startDate', 'startTime'],
  });
  // The last whole start: a browser's box is empty for a moment while it is retyped.
  const lastStart = useRef(null);

  function keepLength() {
    const before = startDate && startTime ? { startDate, startTime } : lastStart.current;
    lastStart.current = before;
    const end = endAfterMove(before ?? {}, form.getValues());
    for (const [name, value] of Object.entries(end)) form.setValue(name, value, { shouldDirty: true });
  }

  const pair = (side, onChange) => (
    <FieldPair
      first={
        <DateField {...{ form, onChange }} name={`${side}Date`} label={t(`schedule.event.${side}Date`)} />
      }
      second={
        !allDay && (
          <TimeField {...{ form, onChange }} name={`${side}Time`} label={t(`schedule.event.${side}Time`)} />
        )
      }
    />
  );

  return (
    <>
      <ToggleField form={form} name="allDay" label={t('schedule.allDay')} />
      {pair('start', keepLength)}
      {pair('end')}
      {allDay && (
        <ToggleField
          form={form}
          name="dayOff"
          label={t('schedule.dayOff')}
          hint={t('schedule.event.dayOffHint')}
        />
      )}
      {!allDay && timeZone !== deviceZone() && (
        <Text variant="caption">{t('schedule.event.zoneHint', { zone: timeZone })}</Text>
      )}
    </>
  );
}
