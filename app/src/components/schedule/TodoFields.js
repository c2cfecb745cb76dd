import { calendarDate } from '@portal/rules/schedule/events.js';
import { LONGEST_TODO } from '@portal/rules/schedule/todos.js';
import { Bell, Link, Repeat, Star } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { everyText, reminderOptions, reminderText } from '../../helpers/schedule/wording';
import { useToday } from '../../hooks/schedule/useCalendar';
import { openLink } from '../../libs/links';
import { ChipBar } from '../ChipBar';
import { ChoiceSheet } from '../ChoiceSheet';
import { FieldPair } from '../form/FieldPair';
import { FieldFrame } from '../form/FieldFrame';
import { MomentInput } from '../form/MomentInput';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Toggle } from '../Toggle';
import { Checklist } from './Checklist';
import { DateChips } from './DateChips';
import { LiveInput } from './LiveInput';

const REPEATS = ['day 1', 'weekday 1', 'week 1', 'week 2', 'month 1', 'month 3', 'year 1'];
const repeatKey = (repeat) => repeat && `${repeat.unit} ${repeat.every}`;
const repeatOf = (key) => key && { unit: key.split(' ')[0], every: Number(key.split(' ')[1]) };

function DueFields({ todo, today, onChange }) {
  const { t } = useTranslation();
  // A browser reports a date while its year is still being typed.
  const [unfinished, setUnfinished] = useState(null);

  function changeDue(due) {
    const isWhole = due === null || calendarDate.safeParse(due).success;
    setUnfinished(isWhole ? null : due);
    if (isWhole) onChange({ due });
  }

  return (
    <>
      <FieldPair
        first={
          <FieldFrame label={t('todos.due')}>
            <MomentInput
              optional
              label={t('todos.due')}
              value={unfinished ?? todo.due}
              onChange={changeDue}
            />
          </FieldFrame>
        }
        second={
          <FieldFrame label={t('todos.time')}>
            <MomentInput
              optional
              mode="time"
              label={t('todos.time')}
              value={todo.due && todo.time}
              onChange={(time) => onChange({ time, due: todo.due ?? today })}
            />
          </FieldFrame>
        }
      />
      <ChipBar>
        <DateChips today={today} value={todo.due} onChange={changeDue} />
      </ChipBar>
    </>
  );
}

/** Every field of a to-do. `onChange` gets fields, or a function from the to-do to them; text waits `delayMs`. */
export function TodoFields({ todo, onChange, delayMs, autoFocus }) {
  const { t } = useTranslation();
  const today = useToday();
  const [choosing, setChoosing] = useState(null);
  const repeatText = (repeat) => (repeat ? everyText(repeat.unit, repeat.every) : t('schedule.noRepeat'));
  const reminder = todo.due ? todo.reminderMinutes : null;
  // Both count from a due date.
  const withDue = (changes, isSet) => onChange({ ...changes, ...(isSet && !todo.due && { due: today }) });
  const sheet = (name, title) => ({
    title,
    visible: choosing === name,
    searchable: false,
    onClose: () => setChoosing(null),
  });

  return (
    <>
      <FieldFrame label={t('todos.title')}>
        <LiveInput
          required={delayMs > 0}
          aria-label={t('todos.title')}
          maxLength={LONGEST_TODO.title}
          {...{ delayMs, autoFocus }}
          value={todo.title}
          onSave={(title) => onChange({ title })}
        />
      </FieldFrame>
      <RowGroup>
        {todo.link && (
          <Row icon={Link} tone="info" title={todo.link.label} onPress={() => openLink(todo.link.path)} />
        )}
      </RowGroup>
      <DueFields {...{ todo, today, onChange }} />
      <RowGroup>
        <Row
          icon={Bell}
          title={t('schedule.reminder.label')}
          value={reminderText(reminder, !todo.time)}
          onPress={() => setChoosing('reminder')}
        />
        <Row
          icon={Repeat}
          tone="info"
          title={t('schedule.repeat')}
          value={repeatText(todo.repeat)}
          onPress={() => setChoosing('repeat')}
        />
        <Toggle
          icon={Star}
          tone="warning"
          title={t('todos.star')}
          value={todo.starred}
          onChange={(starred) => onChange({ starred })}
        />
      </RowGroup>
      <Checklist
        steps={todo.checklist}
        delayMs={delayMs}
        onChange={(edit) => onChange(({ checklist }) => ({ checklist: edit(checklist) }))}
      />
      <FieldFrame label={t('schedule.notes')}>
        <LiveInput
          multiline
          aria-label={t('schedule.notes')}
          maxLength={LONGEST_TODO.notes}
          delayMs={delayMs}
          value={todo.notes}
          onSave={(notes) => onChange({ notes })}
        />
      </FieldFrame>
      <ChoiceSheet
        {...sheet('reminder', t('schedule.reminder.label'))}
        options={reminderOptions(!todo.time, reminder)}
        value={reminder}
        onChange={(reminderMinutes) => withDue({ reminderMinutes }, reminderMinutes !== null)}
      />
      <ChoiceSheet
        {...sheet('repeat', t('schedule.repeat'))}
        options={[...new Set([null, ...REPEATS, repeatKey(todo.repeat)])].map((value) => ({
          value,
          label: repeatText(repeatOf(value)),
        }))}
        value={repeatKey(todo.repeat)}
        onChange={(key) => withDue({ repeat: repeatOf(key) }, key !== null)}
      />
    </>
  );
}
