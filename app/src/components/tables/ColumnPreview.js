import { DATE_ORDERS, DECIMAL_MARKS } from '@portal/rules/common/tables.js';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../ChoiceRow';
import { RowGroup } from '../RowGroup';

const HEADING_LINES = 30;
const NUMBER_EXAMPLES = { '.': '1,234.5', ',': '1.234,5' };

const plainOptions = (values) => values.map((value) => ({ value, label: String(value) }));

/**
 * How a table was read, with every choice open to change. `fields` are `{key, label, units?}`, and
 * `onChange` gets the whole of the new `choices`, as in rules/src/common/tables.js.
 */
export function ColumnPreview({ layout, fields, choices = {}, onChange }) {
  const { t } = useTranslation();
  const columnOptions = [
    ...layout.columns.map(({ heading, examples }, index) => ({
      value: index,
      label: heading || t('tables.columnNumber', { number: index + 1 }),
      hint: examples.join(', '),
    })),
    { value: null, label: t('tables.noColumn') },
  ];
  const answers = {
    decimalMark: DECIMAL_MARKS.map((value) => ({ value, label: NUMBER_EXAMPLES[value] })),
    dateOrder: DATE_ORDERS.map((value) => ({ value, label: t(`tables.orders.${value}`) })),
  };

  function chooseColumn(key, index) {
    // A column feeds one field, so whichever had it lets go.
    const others = Object.entries(choices.columns ?? {}).filter(
      ([, taken]) => taken === null || taken !== index,
    );
    onChange({ ...choices, columns: { ...Object.fromEntries(others), [key]: index } });
  }

  function rowsOf({ key, label, units }) {
    const index = layout.columns.findIndex(({ field }) => field === key);
    const column = layout.columns[index];
    return [
      <ChoiceRow
        key={key}
        title={label}
        subtitle={column?.examples.join(', ')}
        options={columnOptions}
        value={column ? index : null}
        onChange={(chosen) => chooseColumn(key, chosen)}
      />,
      column && units && (
        <ChoiceRow
          key={`${key}-unit`}
          title={t('tables.unitOf', { label })}
          options={plainOptions(units)}
          value={column.unit}
          onChange={(unit) => onChange({ ...choices, units: { ...choices.units, [key]: unit } })}
        />
      ),
    ];
  }

  // Columns are counted within one sheet and one heading line, so a change of either starts them afresh.
  const { columns: _, headingLine, ...kept } = choices;

  return (
    <RowGroup label={t('tables.columns')}>
      {layout.questions.map((question) => (
        <ChoiceRow
          key={question}
          title={t(`tables.${question}`)}
          options={answers[question]}
          value={choices[question]}
          onChange={(answer) => onChange({ ...choices, [question]: answer })}
        />
      ))}
      {layout.sheets.length > 1 && (
        <ChoiceRow
          title={t('tables.sheet')}
          options={plainOptions(layout.sheets)}
          value={layout.sheet}
          onChange={(sheet) => onChange({ ...kept, sheet })}
        />
      )}
      {fields.flatMap(rowsOf)}
      <ChoiceRow
        title={t('tables.headingLine')}
        options={plainOptions(Array.from({ length: HEADING_LINES }, (_none, index) => index + 1))}
        value={layout.headingLine}
        onChange={(line) => onChange({ ...kept, headingLine: line })}
      />
    </RowGroup>
  );
}
