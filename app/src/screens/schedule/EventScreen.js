import { eventLink } from '@portal/rules/schedule/calendar.js';
import { Bell, CalendarX, Clock, MapPin, Pencil, Repeat, Users } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/dialogs';
import { Inline } from '../../components/Inline';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { askScope } from '../../components/schedule/askScope';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatTime, joinParts } from '../../helpers/format';
import { reminderText, ruleText, whenText } from '../../helpers/schedule/wording';
import { useHeldItems } from '../../hooks/schedule/useCalendar';
import { useCancelEvent, useEvent } from '../../hooks/schedule/useEvents';
import { useMakeTodo } from '../../hooks/schedule/useMakeTodo';
import { useHasScreen } from '../../hooks/useScreens';
import { showError, showToast } from '../../libs/toast';

function EventFacts({ event }) {
  const { t } = useTranslation();
  const { days, hours } = whenText(event);
  const ownTime = event.localStart?.slice(11, 16);
  const inOwnZone =
    ownTime &&
    ownTime !== formatTime(event.start) &&
    t('schedule.event.inZone', { time: ownTime, zone: event.timeZone });
  return (
    <>
      <Text variant="title" heading selectable>
        {event.title}
      </Text>
      {event.dayOff && (
        <Inline>
          <Pill tone="danger" label={t('schedule.dayOff')} />
        </Inline>
      )}
      <RowGroup note={event.importName && t('schedule.event.importedFrom', { name: event.importName })}>
        <Row icon={Clock} tone="info" title={days} subtitle={joinParts(hours, inOwnZone)} />
        {Boolean(event.rrule) && (
          <Row icon={Repeat} tone="info" title={ruleText(event.rrule, event.lastRepeat)} />
        )}
        {Boolean(event.place) && <Row icon={MapPin} tone="success" title={event.place} />}
        <Row icon={Users} title={t(`alerts.audience.${event.audience}`)} subtitle={event.audienceName} />
        {event.reminderMinutes !== null && (
          <Row icon={Bell} tone="warning" title={reminderText(event.reminderMinutes, event.allDay)} />
        )}
      </RowGroup>
      {Boolean(event.notes) && (
        <Card>
          <Text selectable>{event.notes}</Text>
        </Card>
      )}
    </>
  );
}

export default function EventScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { eventId, occurrence } = route.params;
  const query = useEvent(eventId, occurrence);
  const cancel = useCancelEvent();
  const canPost = useHasScreen('EditEvent');
  const path = eventLink({ id: eventId, occurrence });
  const held = useHeldItems().find(({ link }) => link === path);
  const event = query.data;
  const makeTodo = useMakeTodo({ path, label: (event ?? held)?.title });

  async function askAndCancel() {
    const question = {
      title: t('schedule.event.cancelQuestion'),
      message: t('schedule.event.cancelHint'),
      danger: true,
    };
    const labels = { confirmLabel: t('schedule.event.cancel'), cancelLabel: t('schedule.event.keep') };
    const scope = event.occurrence
      ? await askScope({ title: t('schedule.event.cancelWhich'), subtitle: question.message, danger: true })
      : (await confirm({ ...question, ...labels })) && 'all';
    if (!scope) return;
    try {
      await cancel.mutateAsync({ id: eventId, occurrence: event.occurrence, scope });
      showToast(t('schedule.event.cancelled'));
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  const footer = canPost && event && (
    <Inline>
      <Button
        grow
        variant="danger"
        icon={CalendarX}
        title={t('schedule.event.cancel')}
        loading={cancel.isPending}
        onPress={askAndCancel}
      />
      <Button
        grow
        icon={Pencil}
        title={t('common.edit')}
        onPress={() =>
          navigation.navigate('EditEvent', { eventId, occurrence: event.occurrence ?? undefined })
        }
      />
    </Inline>
  );
  // Without a signal, the month on the device still knows most of an event that was never opened.
  const fromMonth = !event && held && query.error?.code === 'network';

  return (
    <Screen
      title={t('schedule.event.one')}
      actions={[(event || fromMonth) && makeTodo]}
      footer={footer}
      onRefresh={query.refetch}
    >
      {fromMonth ? (
        <>
          <EventFacts event={{ ...held, ...held.details, dayOff: held.layer === 'daysOff' }} />
          <Text variant="caption">{t('schedule.event.notesLater')}</Text>
        </>
      ) : (
        <QueryState query={query}>
          {() => <EventFacts event={{ ...event, importName: canPost && event.importName }} />}
        </QueryState>
      )}
    </Screen>
  );
}
