import { BookOpen, Library } from 'lucide-react-native';

export default [
  {
    name: 'Lesson',
    path: 'daily-english',
    menu: {
      group: 'work',
      order: 30,
      icon: BookOpen,
      tone: 'success',
      title: 'lessons.title',
      hint: 'lessons.hint',
    },
    load: () => import('../../screens/lessons/LessonScreen'),
  },
  {
    name: 'LessonPlan',
    path: 'lesson-plan',
    roles: ['company.admin'],
    menu: {
      group: 'admin',
      order: 60,
      icon: Library,
      tone: 'success',
      title: 'lessons.plan',
      hint: 'lessons.planHint',
    },
    load: () => import('../../screens/lessons/LessonPlanScreen'),
  },
];
