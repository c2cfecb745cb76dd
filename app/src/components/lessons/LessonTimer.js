import { TARGET_SECONDS } from '@portal/rules/lessons/lessons.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '../Inline';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

const clockText = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Time spent against the five-minute target. Running over changes nothing. */
export function LessonTimer() {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((spent) => spent + 1), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Inline gap="md">
      <ProgressBar value={seconds / TARGET_SECONDS} label={t('lessons.timer')} style={{ flex: 1 }} />
      <Text variant="label" color="muted" style={{ fontVariant: ['tabular-nums'] }}>
        {clockText(seconds)} / {clockText(TARGET_SECONDS)}
      </Text>
    </Inline>
  );
}
