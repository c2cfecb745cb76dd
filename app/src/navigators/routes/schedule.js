import { CalendarDays } from 'lucide-react-native';

const roles = ['notice.post'];

export default [
  {
    name: 'Schedule',
    path: 'schedule',
    tab: { icon: CalendarDays, label: 'schedule.title' },
    load: () => import('../../screens/schedule/ScheduleScreen'),
  },
  {
    name: 'ScheduleSearch',
    path: 'schedule/search',
    load: () => import('../../screens/schedule/ScheduleSearchScreen'),
  },
  {
    name: 'CalendarFeed',
    path: 'schedule/feed',
    load: () => import('../../screens/schedule/CalendarFeedScreen'),
  },
  {
    name: 'ImportCalendar',
    path: 'schedule/import',
    roles,
    load: () => import('../../screens/schedule/ImportCalendarScreen'),
  },
  {
    name: 'Event',
    path: 'events/:eventId/:occurrence?',
    load: () => import('../../screens/schedule/EventScreen'),
  },
  {
    name: 'EditEvent',
    path: 'write-event',
    roles,
    load: () => import('../../screens/schedule/EditEventScreen'),
  },
  { name: 'Todo', path: 'todos/:todoId', load: () => import('../../screens/schedule/TodoScreen') },
  { name: 'NewTodo', path: 'new-todo', load: () => import('../../screens/schedule/NewTodoScreen') },
];
