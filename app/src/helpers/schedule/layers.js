import { readRule } from '@portal/rules/schedule/repeatRule.js';
import i18next from 'i18next';
import { formatTonnes, joinParts } from '../format';
import { everyText, UNIT_OF_FREQ } from './wording';

function repeatText(rrule) {
  const { FREQ, INTERVAL = 1 } = readRule(rrule);
  return everyText(UNIT_OF_FREQ[FREQ], Number(INTERVAL));
}

const eventLine = ({ place, rrule, audience }) =>
  joinParts(
    place,
    rrule && repeatText(rrule),
    audience !== 'all' && i18next.t(`alerts.audience.${audience}`),
  );

/**
 * The calendar's layers, by the `layer` of an item; each is named by `schedule.layers.<name>`. `lead` is a text's
 * key that stands in place of the hour, and `title` and `line` word an item from its `details`.
 * A layer with a `screen` is offered only to those who have that screen.
 */
export const LAYERS = {
  events: { tone: 'info', line: eventLine },
  daysOff: { tone: 'danger', lead: 'schedule.dayOff', line: eventLine },
  trucks: {
    tone: 'success',
    screen: 'Production',
    lead: 'schedule.truck',
    title: ({ loadNo, destination }) => i18next.t('schedule.loadTo', { loadNo, destination }),
    line: ({ projectCode, memberCount, totalWeightKg, status }) =>
      joinParts(
        projectCode,
        i18next.t('schedule.members', { count: memberCount }),
        formatTonnes(totalWeightKg),
        status !== 'planned' && i18next.t(`schedule.truckStatus.${status}`),
      ),
  },
  leave: {
    tone: 'painted',
    screen: 'Approvals',
    lead: 'schedule.leave',
    line: ({ days }) => days === 0.5 && i18next.t('schedule.halfDay'),
  },
  todos: { tone: 'accent' },
};

export const layerOf = (item) => LAYERS[item.layer] ?? { tone: 'neutral' };
export const titleOf = (item) => layerOf(item).title?.(item.details) ?? item.title;
