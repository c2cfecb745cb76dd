import { phasesOf } from '@portal/rules/production/figures.js';
import { ChevronDown, X } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, joinParts } from '../../helpers/format';
import { NONE } from '../../sync/production/findMembers';
import { Chip } from '../Chip';
import { ChipBar } from '../ChipBar';
import { ChoiceSheet } from '../ChoiceSheet';
import { loadName, phaseName } from './memberTexts';
import { STAGES_FROM_DONE } from './StageBar';

const CHOICES = {
  stage: {
    nameOf: (stage, _store, t) => t(`stages.${stage}`),
    options: ({ totals }, t) =>
      STAGES_FROM_DONE.map((value) => ({
        value,
        hint: t('members.count', { count: totals.stageCounts[value] }),
      })),
  },
  phase: {
    nameOf: (phase) => phaseName(phase === NONE ? null : phase),
    options: ({ members }, t) =>
      phasesOf(members).map(({ phase, memberTotal: count }) => ({
        value: phase ?? NONE,
        hint: t('members.count', { count }),
      })),
  },
  shipmentId: {
    nameOf(id, { shipments }, t) {
      const loadNo = shipments.find((shipment) => shipment.id === id)?.loadNo;
      return id === NONE ? t('members.noLoad') : loadName(loadNo);
    },
    options: ({ shipments }) => [
      { value: NONE },
      ...[...shipments]
        .sort((a, b) => b.date.localeCompare(a.date))
        .map(({ id, date, destination }) => ({ value: id, hint: joinParts(formatDate(date), destination) })),
    ],
  },
};

/** The chips above a member list. Filters that come from a tapped figure show as chips that remove them. */
export function MemberFilters({ store, filter, onChange }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(null);
  const nameOf = (name, value) => CHOICES[name].nameOf(value, store, t);

  const choice = (name) => (
    <Chip
      label={filter[name] ? nameOf(name, filter[name]) : t(`members.fields.${name}`)}
      selected={Boolean(filter[name])}
      endIcon={ChevronDown}
      onPress={() => setChoosing(name)}
    />
  );
  const toggle = (name, label) => (
    <Chip
      label={label}
      selected={Boolean(filter[name])}
      onPress={() => onChange({ [name]: !filter[name] })}
    />
  );
  const removable = (name, label) =>
    Boolean(filter[name]) && (
      <Chip selected label={label} endIcon={X} onPress={() => onChange({ [name]: null })} />
    );

  return (
    <>
      <ChipBar>
        {removable('mark', filter.mark)}
        {removable('serials', t('overview.fromActivity'))}
        {filter.since &&
          removable(
            'reached',
            t('members.reachedSince', { stage: filter.reached, date: formatDate(filter.since) }),
          )}
        {removable('unshipped', t('members.notShipped'))}
        {filter.dueBy && removable('dueBy', t('members.dueBy', { date: formatDate(filter.dueBy) }))}
        {toggle('grouped', t('members.byMark'))}
        {choice('stage')}
        {choice('phase')}
        {toggle('held', t('members.onHold'))}
        {toggle('late', t('members.late'))}
        {choice('shipmentId')}
      </ChipBar>
      {choosing && (
        <ChoiceSheet
          title={t(`members.fields.${choosing}`)}
          options={[
            { value: null, label: t('common.all') },
            ...CHOICES[choosing]
              .options(store, t)
              .map((option) => ({ ...option, label: nameOf(choosing, option.value) })),
          ]}
          value={filter[choosing] ?? null}
          onChange={(value) => onChange({ [choosing]: value })}
          onClose={() => setChoosing(null)}
        />
      )}
    </>
  );
}
