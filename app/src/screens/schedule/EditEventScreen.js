import { calendarDate, LONGEST } from '@portal/rules/schedule/events.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AudienceField } from '../../components/alerts/AudienceField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DraftNote } from '../../components/form/DraftNote';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { ToggleField } from '../../components/form/ToggleField';
import { LoadedScreen } from '../../components/LoadedScreen';
import { askScope } from '../../components/schedule/askScope';
import { EventTimeFields } from '../../components/schedule/EventTimeFields';
import { RepeatFields } from '../../components/schedule/RepeatFields';
import { Screen } from '../../components/Screen';
import { deviceToday } from '../../helpers/schedule/deviceDays';
import { blankEvent, eventFormSchema, eventRequest, valuesOfEvent } from '../../helpers/schedule/eventForm';
import { reminderOptions } from '../../helpers/schedule/wording';
import { useSession } from '../../hooks/accounts/useSession';
import { useEvent, useSaveEvent } from '../../hooks/schedule/useEvents';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../libs/toast';

const ERROR_FIELDS = {
  ends_before_start: 'endDate',
  too_long_to_repeat: 'endDate',
  repeat_ends_early: 'until',
};

function EventForm({ navigation, event, date }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const save = useSaveEvent();
  const [initial] = useState(() => (event ? valuesOfEvent(event) : blankEvent(date)));

  async function scopeFor(request) {
    if (!event?.occurrence) return {};
    const isForSeries = 'rrule' in request || 'audience' in request;
    const scopes = isForSeries ? ['following', 'all'] : undefined;
    const scope = await askScope({ title: t('schedule.event.changeWhich'), scopes });
    return scope && { scope, occurrence: event.occurrence };
  }

  async function onSubmit(values) {
    const request = eventRequest(values, event && initial);
    if (Object.keys(request).length === 0) return navigation.goBack();
    const scope = await scopeFor(request);
    if (!scope) return undefined;
    const saved = await save.mutateAsync({ id: event?.id, ...request, ...scope, notify: values.notify });
    showToast(t('schedule.event.saved'));
    // The edit may have given the occurrence another date, or another series.
    if (event)
      return navigation.popTo('Event', { eventId: saved.id, occurrence: saved.occurrence ?? undefined });
    return navigation.goBack();
  }

  const draftKey = event ? `event/${event.id}/${event.occurrence}` : 'new-event';
  const form = useForm({
    schema: eventFormSchema,
    defaultValues: initial,
    draftKey,
    errorFields: ERROR_FIELDS,
    onSubmit,
  });
  const [allDay, reminder] = useWatch({ control: form.control, name: ['allDay', 'reminderMinutes'] });

  return (
    <Screen
      title={t(event ? 'schedule.event.edit' : 'schedule.event.new')}
      footer={<SubmitButton form={form} />}
    >
      <DraftNote form={form} />
      <TextField form={form} name="title" label={t('schedule.event.title')} maxLength={LONGEST.title} />
      <EventTimeFields form={form} timeZone={event?.timeZone ?? user?.company.timeZone} />
      <RepeatFields form={form} />
      <TextField
        optional
        form={form}
        name="place"
        label={t('schedule.event.place')}
        maxLength={LONGEST.place}
      />
      <AudienceField form={form} />
      <ChoiceField
        form={form}
        name="reminderMinutes"
        label={t('schedule.reminder.label')}
        options={reminderOptions(allDay, reminder)}
      />
      <TextField optional multiline form={form} name="notes" label={t('schedule.notes')} />
      <ToggleField form={form} name="notify" label={t('schedule.event.notify')} />
    </Screen>
  );
}

export default function EditEventScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { eventId, occurrence, date } = route.params ?? {};
  const query = useEvent(eventId, occurrence);
  if (!eventId)
    return <EventForm navigation={navigation} date={calendarDate.safeParse(date).data ?? deviceToday()} />;
  return (
    <LoadedScreen query={query} title={t('schedule.event.edit')}>
      {(event) => <EventForm navigation={navigation} event={event} />}
    </LoadedScreen>
  );
}
