import { useTranslation } from 'react-i18next';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { TickMark } from '../TickBox';

/** Takes a choice while it has `onChoose`; afterwards it shows the right answer. */
export function Question({ number, question: { q, options, answer }, chosen, onChoose }) {
  const { t } = useTranslation();
  function verdictOn(index) {
    if (index === answer) return <Pill tone="success" label={t('lessons.right')} />;
    return answer !== undefined && index === chosen ? (
      <Pill tone="danger" label={t('lessons.wrong')} />
    ) : undefined;
  }

  return (
    <>
      <Text variant="strong" heading>
        {number}. {q}
      </Text>
      <RowGroup>
        {options.map((option, index) => (
          <Row
            key={index}
            title={option}
            start={<TickMark checked={index === chosen} />}
            end={verdictOn(index)}
            {...(onChoose && {
              role: 'radio',
              'aria-checked': index === chosen,
              chevron: false,
              onPress: () => onChoose(index),
            })}
          />
        ))}
      </RowGroup>
    </>
  );
}
