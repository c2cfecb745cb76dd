import { newTodo } from '@portal/rules/schedule/todos.js';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { scheduleApi } from '../../src/api/scheduleApi';
import { DayTodos } from '../../src/components/schedule/DayTodos';
import { deviceToday } from '../../src/helpers/schedule/deviceDays';
import ScheduleScreen from '../../src/screens/schedule/ScheduleScreen';
import { setReminders } from '../../src/sync/alerts/reminders';
import { queryClient } from '../../src/sync/queryClient';
import { startSchedule } from '../../src/sync/schedule/startSchedule';
import { renderScreen } from '../kit/renderScreen';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('../../src/libs/toast');
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('../../src/sync/alerts/reminders', () => ({ setReminders: jest.fn() }));

test('the month shows its day, a typed to-do is added unsent, and both set reminders', async () => {
  const today = deviceToday();
  const event = {
    key: 'e',
    layer: 'events',
    title: 'Crane inspection',
    start: today,
    end: today,
    allDay: true,
    link: '/events/e',
    reminderMinutes: 0,
    details: { audience: 'all' },
  };
  const todo = newTodo(
    '00000000-0000-4000-8000-000000000000',
    { title: 'Order bolts', due: today },
    new Date(),
  );
  jest.spyOn(scheduleApi, 'calendar').mockResolvedValue({ items: [event], truncated: false });
  jest.spyOn(scheduleApi, 'todos').mockResolvedValue({ epoch: '1', items: [todo] });
  await renderScreen(ScheduleScreen);
  const stop = await act(async () => startSchedule());
  expect(await screen.findByText('Crane inspection')).toBeOnTheScreen();

  await fireEventAsync.press(await screen.findByRole('checkbox', { name: 'Order bolts' }));
  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Order bolts' })).toBeChecked());

  await fireEventAsync.changeText(screen.getByLabelText('Add a to-do'), 'call site tomorrow 3pm');
  expect(screen.getByText('Tomorrow 15:00')).toBeOnTheScreen();
  await fireEventAsync(screen.getByLabelText('Add a to-do'), 'submitEditing');
  const reminderOf = (title) => [expect.objectContaining({ title })];
  await waitFor(() => expect(setReminders).toHaveBeenCalledWith('todos', reminderOf('call site')));
  expect(setReminders).toHaveBeenCalledWith('events', reminderOf('Crane inspection'));
  stop();
  queryClient.clear();
});

test('a backlog is folded down to its latest five, above the day’s own to-dos', async () => {
  const todos = [1, 2, 3, 4, 5, 6, 7, 8].map((day) =>
    newTodo(
      `00000000-0000-4000-8000-00000000000${day}`,
      { title: `Day ${day}`, due: `2027-03-0${day}` },
      new Date(),
    ),
  );
  await renderScreen(() => <DayTodos todos={todos} date="2027-03-08" today="2027-03-08" />);
  const titles = () => screen.getAllByText(/^Day \d/).map(({ children }) => children[0]);
  expect(titles()).toEqual(['Day 3', 'Day 4', 'Day 5', 'Day 6', 'Day 7', 'Day 8']);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Show 2 older overdue to-dos' }));
  expect(titles()).toHaveLength(8);
});
