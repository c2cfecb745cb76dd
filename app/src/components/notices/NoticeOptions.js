import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deviceToday } from '../../helpers/schedule/deviceDays';
import { FieldPair } from '../form/FieldPair';
import { DateField } from '../form/DateField';
import { TimeField } from '../form/TimeField';
import { ToggleField } from '../form/ToggleField';

/** Confirmation, the pin, and when it goes out or, once `published`, whether it goes out again. */
export function NoticeOptions({ form, published }) {
  const { t } = useTranslation();
  const [pinned, later] = useWatch({ control: form.control, name: ['pinned', 'later'] });
  const { setValue } = form;
  // It may have gone out while it was being edited.
  useEffect(() => {
    if (published && later) setValue('later', false);
  }, [published, later, setValue]);
  const today = deviceToday();
  const toggle = (name) => (
    <ToggleField
      form={form}
      name={name}
      label={t(`notices.write.${name}`)}
      hint={t(`notices.write.${name}Hint`)}
    />
  );
  return (
    <>
      {toggle('needsConfirmation')}
      {toggle('pinned')}
      {pinned && (
        <DateField
          form={form}
          name="pinnedUntil"
          optional
          min={today}
          label={t('notices.write.pinnedUntil')}
        />
      )}
      {toggle(published ? 'announceAgain' : 'later')}
      {later && !published && (
        <FieldPair
          first={<DateField form={form} name="publishDate" min={today} label={t('notices.write.date')} />}
          second={<TimeField form={form} name="publishTime" label={t('notices.write.time')} />}
        />
      )}
    </>
  );
}
