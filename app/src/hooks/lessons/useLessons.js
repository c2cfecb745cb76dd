import { useQuery } from '@tanstack/react-query';
import { lessonsApi, TEMPLATE_PATH } from '../../api/lessonsApi';
import { shareDocument } from '../../sync/downloads';
import { useDirectWrite } from '../useDirectWrite';

const topics = ['lessons'];

export const useLesson = (date) =>
  useQuery({ queryKey: ['lessons', date], queryFn: () => lessonsApi.get(date) });
export const useSubmitQuiz = () => useDirectWrite({ write: lessonsApi.submit, topics });

export const useLessonPlan = () => useQuery({ queryKey: ['lessons', 'plan'], queryFn: lessonsApi.plan });
export const useRepeatLessons = () => useDirectWrite({ write: lessonsApi.setRepeat, topics });
export const useImportLessons = () => useDirectWrite({ write: lessonsApi.import, topics });
export const saveLessonTemplate = () => shareDocument(TEMPLATE_PATH, 'lessons.xlsx');
