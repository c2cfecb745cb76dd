import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { remarkText } from '../../helpers/remarks';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Text } from '../Text';

const SHOWN_AT_FIRST = 5;

/** The bad rows that stop an import. The server lists only the first of `problemCount`. */
export function RowProblems({ problems, problemCount = problems.length }) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  if (problemCount === 0) return null;
  const shown = expanded ? problems : problems.slice(0, SHOWN_AT_FIRST);
  const count = problemCount - shown.length;
  return (
    <Banner
      tone="danger"
      title={t('tables.problems', { count: problemCount })}
      style={{ alignItems: 'flex-start' }}
    >
      {shown.map((problem, index) => (
        <Text key={index} selectable variant="caption" color="danger">
          {remarkText(problem)}
        </Text>
      ))}
      {shown.length < problems.length && (
        <Button
          compact
          variant="danger"
          title={t('tables.showMore', { count })}
          onPress={() => setExpanded(true)}
        />
      )}
      {shown.length === problems.length && count > 0 && (
        <Text variant="label" color="danger">
          {t('tables.andMore', { count })}
        </Text>
      )}
    </Banner>
  );
}
