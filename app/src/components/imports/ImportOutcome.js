import { CHANGE_KINDS } from '@portal/rules/production/imports.js';
import { OctagonPause, Trash2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatKg, formatNumber, formatWeight, joinParts } from '../../helpers/format';
import { useChangeLines } from '../../hooks/production/useImports';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Pill } from '../Pill';
import { QueryState } from '../QueryState';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Segments } from '../Segments';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_PRESS = 50;

function differenceText(t, { field, from, to }) {
  if (to === null) return t(`imports.differences.${field}`);
  const write =
    { weightKg: formatKg, plannedShipDate: formatDate, stage: (stage) => t(`stages.${stage}`) }[field] ??
    String;
  return `${t(`imports.fields.${field}`)} ${from ? write(from) : '–'} → ${write(to)}`;
}

function ChangeLine({ line: { mark, count, weightKg, profile, made, differences }, change }) {
  const { t } = useTranslation();
  const changes = differences.map((difference) => differenceText(t, difference));
  const atStake = t(change === 'changed' ? 'imports.onHold' : 'imports.made', { count: made });
  return (
    <Row
      title={count > 1 ? `${mark} × ${formatNumber(count)}` : mark}
      subtitle={changes.length > 0 ? joinParts(...changes) : joinParts(profile, formatWeight(weightKg))}
      longSubtitle
      status={made > 0 ? <Pill tone="danger" label={atStake} /> : undefined}
    />
  );
}

function ChangeLines({ item, change, replace }) {
  const { t } = useTranslation();
  const query = useChangeLines(item, { change, replace });
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <QueryState compact query={query}>
      {({ items, total }) => (
        <>
          <RowGroup
            note={
              shown >= items.length &&
              total > items.length &&
              t('tables.andMore', { count: total - items.length })
            }
          >
            {items.slice(0, shown).map((line, at) => (
              <ChangeLine key={at} line={line} change={change} />
            ))}
          </RowGroup>
          {shown < items.length && (
            <Button
              variant="link"
              title={t('tables.showMore', { count: total - shown })}
              onPress={() => setShown(shown + SHOWN_PER_PRESS)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

export const tallyValues = ({ count, weightKg }) => ({ count, weight: formatWeight(weightKg) });

/** What an import does or did: the steel already made that it touches, then its members mark by mark. */
export function ImportOutcome({ item, replace }) {
  const { t } = useTranslation();
  const outcome = item.outcomes[replace ? 'replace' : 'add'];
  const kinds = CHANGE_KINDS.filter((kind) => outcome[kind].count > 0);
  const [picked, pick] = useState(outcome.held.count > 0 ? 'changed' : undefined);
  const change = kinds.includes(picked) ? picked : kinds[0];
  const tense = item.status === 'applied' ? 'after' : 'before';
  const cost = (name, icon) =>
    outcome[name].count > 0 && (
      <Banner
        tone="danger"
        icon={icon}
        title={t(`imports.cost.${name}`, tallyValues(outcome[name]))}
        message={t(`imports.cost.${tense}.${name}`)}
      />
    );
  return (
    <>
      {cost('held', OctagonPause)}
      {cost('removedMade', Trash2)}
      {replace && outcome.kept.count > 0 && (
        <Banner message={t('imports.shippedKept', { count: outcome.kept.count })} />
      )}
      {kinds.length === 0 && <Banner message={t('imports.nothingNew')} />}
      {kinds.length > 0 && (
        <>
          <RowGroup label={t('imports.outcome')}>
            {[...kinds, 'unchanged']
              .filter((kind) => outcome[kind].count > 0)
              .map((kind) => (
                <Row
                  key={kind}
                  title={t(`imports.changes.${kind}`)}
                  value={joinParts(formatNumber(outcome[kind].count), formatWeight(outcome[kind].weightKg))}
                />
              ))}
          </RowGroup>
          {kinds.length > 1 && (
            <Segments
              label={t('imports.outcome')}
              options={kinds.map((value) => ({ value, label: t(`imports.changes.${value}`) }))}
              value={change}
              onChange={pick}
            />
          )}
          <ChangeLines key={change} {...{ item, change, replace }} />
        </>
      )}
    </>
  );
}
