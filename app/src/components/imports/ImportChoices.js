import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../helpers/format';
import { ChoiceRow } from '../ChoiceRow';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { ColumnPreview } from '../tables/ColumnPreview';

const LIST_FIELDS = [
  'mark',
  'quantity',
  'drawingNo',
  'profile',
  'unitWeight',
  'totalWeight',
  'phase',
  'stage',
  'plannedShipDate',
];
const WEIGHT_UNITS = ['kg', 't', 'lb'];
const MODEL_FIELDS = ['mark', 'drawingNo', 'profile', 'phase', 'weight'];
const AUTOMATIC = '';

function PropertyChoices({ properties: { chosen, candidates }, choices, onChange }) {
  const { t } = useTranslation();
  const picked = choices.properties ?? {};
  const choose = (field, key) =>
    onChange({ ...choices, properties: { ...picked, [field]: key === AUTOMATIC ? undefined : key } });
  const optionsFor = (field) => [
    { value: AUTOMATIC, label: t('imports.automatic') },
    { value: null, label: t('tables.noColumn') },
    ...candidates
      .filter(({ numeric }) => numeric || field !== 'weight')
      .map(({ key, examples }) => ({ value: key, label: key, hint: examples.join(', ') })),
  ];
  // A remembered property that this file lacks is not in force.
  const valueOf = (field) => (picked[field] === chosen[field] ? picked[field] : AUTOMATIC);
  return (
    <RowGroup label={t('imports.properties')} note={t('imports.remembered')}>
      {MODEL_FIELDS.map((field) => (
        <ChoiceRow
          key={field}
          title={t(`imports.fields.${field}`)}
          subtitle={valueOf(field) === AUTOMATIC ? (chosen[field] ?? t('imports.notFound')) : undefined}
          options={optionsFor(field)}
          value={valueOf(field)}
          onChange={(key) => choose(field, key)}
        />
      ))}
    </RowGroup>
  );
}

function CountedRows({ label, groups, nameOf = String, leftOut = [], onChange }) {
  if (groups.length < 2 && !groups[0]?.leftOut) return null;
  const toggle = (name) =>
    onChange(leftOut.includes(name) ? leftOut.filter((each) => each !== name) : [...leftOut, name]);
  return (
    <RowGroup label={label}>
      {groups.map(({ name, count }) => (
        <Row
          key={name}
          title={nameOf(name)}
          value={formatNumber(count)}
          checked={!leftOut.includes(name)}
          onPress={() => toggle(name)}
        />
      ))}
    </RowGroup>
  );
}

/** How the file was read. `onChange` gets the whole of the new choices. */
export function ImportChoices({ item: { table, model, choices, repeatedMarks }, onChange }) {
  const { t } = useTranslation();
  const fields = LIST_FIELDS.map((key) => ({
    key,
    label: t(`imports.fields.${key}`),
    units: key.endsWith('Weight') ? WEIGHT_UNITS : undefined,
  }));
  return (
    <>
      {repeatedMarks && (
        <RowGroup>
          <ChoiceRow
            title={t('imports.repeats.title')}
            options={['same', 'new'].map((value) => ({
              value,
              label: t(`imports.repeats.${value}`),
              hint: t(`imports.repeats.${value}Hint`),
            }))}
            value={choices.repeatedMarks ?? repeatedMarks}
            onChange={(value) => onChange({ ...choices, repeatedMarks: value })}
          />
        </RowGroup>
      )}
      {table && <ColumnPreview layout={table} {...{ fields, choices, onChange }} />}
      {model && (
        <>
          <PropertyChoices properties={model.properties} {...{ choices, onChange }} />
          <CountedRows
            label={t('imports.kindsCounted')}
            groups={model.kinds}
            nameOf={(kind) => t(`imports.kinds.${kind}`)}
            leftOut={choices.leaveOutKinds}
            onChange={(leaveOutKinds) => onChange({ ...choices, leaveOutKinds })}
          />
          <CountedRows
            label={t('imports.materialsCounted')}
            groups={model.materials}
            leftOut={choices.leaveOutMaterials}
            onChange={(leaveOutMaterials) => onChange({ ...choices, leaveOutMaterials })}
          />
        </>
      )}
    </>
  );
}
