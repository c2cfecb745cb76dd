import { answersInput, QUESTIONS } from '@portal/rules/lessons/lessons.js';
import { BookOpen, Flame } from 'lucide-react-native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SubmitButton } from '../../components/form/SubmitButton';
import { LessonTimer } from '../../components/lessons/LessonTimer';
import { Question } from '../../components/lessons/Question';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatLongDate, joinParts } from '../../helpers/format';
import { deviceToday } from '../../helpers/schedule/deviceDays';
import { useLesson, useSubmitQuiz } from '../../hooks/lessons/useLessons';
import { useForm } from '../../hooks/useForm';
import { makeStyles } from '../../hooks/useTheme';

function Lesson({ lesson }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.lesson}>
      <Text variant="heading" selectable>
        {lesson.sentence}
      </Text>
      <Text>{lesson.meaning}</Text>
      <Text color="muted">{t('lessons.example', { example: lesson.example })}</Text>
    </Card>
  );
}

export default function LessonScreen() {
  const { t } = useTranslation();
  const [date] = useState(deviceToday);
  const query = useLesson(date);
  const submit = useSubmitQuiz();
  const form = useForm({
    schema: answersInput,
    defaultValues: { answers: Array(QUESTIONS).fill(null) },
    draftKey: `lesson/${date}`,
    onSubmit: ({ answers }) => submit.mutateAsync({ date, answers }),
  });
  const chosen = useWatch({ control: form.control, name: 'answers' });
  const { lesson, completed, answers, score, streak } = query.data ?? {};
  const open = lesson && !completed;

  const result = joinParts(
    t('lessons.score', { score, total: QUESTIONS }),
    t('lessons.streak', { count: streak }),
  );
  const top = open ? (
    <LessonTimer />
  ) : (
    completed && <Banner tone="success" icon={Flame} title={t('lessons.completed')} message={result} />
  );

  return (
    <Screen
      title={t('lessons.title')}
      subtitle={formatLongDate(date)}
      top={top}
      onRefresh={query.refetch}
      footer={
        open && <SubmitButton form={form} title={t('lessons.submit')} disabled={chosen.includes(null)} />
      }
    >
      <QueryState query={query}>
        {() =>
          lesson ? (
            <>
              <Lesson lesson={lesson} />
              {lesson.quiz.map((question, index) => (
                <Question
                  key={index}
                  number={index + 1}
                  question={question}
                  chosen={(answers ?? chosen)[index]}
                  onChoose={open && ((option) => form.setValue(`answers.${index}`, option))}
                />
              ))}
            </>
          ) : (
            <EmptyState icon={BookOpen} title={t('lessons.none')} message={t('lessons.noneHint')} />
          )
        }
      </QueryState>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({ lesson: { gap: space.sm } }));
