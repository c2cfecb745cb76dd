import { REACHED_ON } from '@portal/rules/production/stages.js';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDateTime, joinParts } from '../../helpers/format';
import { Loading } from '../QueryState';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';
import { lineReason, lineTitle, lineTone } from './historyTexts';
import { Timeline } from './Timeline';

/** Who did what, when and why, newest first. With no signal and no stored record, the days of each stage. */
export function MemberHistory({ member, record, shipments = [] }) {
  const { t } = useTranslation();
  const lines = record.data?.history;
  const eventOf = (line, key, who) => ({
    key,
    tone: lineTone(line),
    title: lineTitle({ loadNo: shipments.find(({ id }) => id === line.shipmentId)?.loadNo, ...line }),
    reason: lineReason(line),
    byline: joinParts(who, formatDateTime(line.at)),
  });

  const recorded =
    lines?.map((line) => eventOf(line, line.id, line.byName)) ??
    Object.entries(REACHED_ON)
      .filter(
        ([stage, field]) =>
          record.error && member[field] && !member.unsent?.some((line) => line.stage === stage),
      )
      .map(([stage, field]) => ({
        key: stage,
        tone: stage,
        title: t('history.reached', { stage }),
        byline: formatDate(member[field]),
      }));
  const unsent = (member.unsent ?? [])
    .filter(({ at, kind }) => !lines?.some((line) => line.at === at && line.kind === kind))
    .map((line, at) => eventOf(line, `unsent ${at}`, t('members.unsent')));
  const events = [...recorded, ...unsent].reverse();

  return (
    <>
      <SectionTitle title={t('history.title')} />
      {events.length > 0 && <Timeline events={events} />}
      {!lines &&
        (record.error ? <Text variant="caption">{t('history.needsSignal')}</Text> : <Loading compact />)}
    </>
  );
}
