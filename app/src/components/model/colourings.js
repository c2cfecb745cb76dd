import { compareMarks } from '@portal/rules/production/marks.js';
import { STAGES, isLate } from '@portal/rules/production/stages.js';
import i18next from 'i18next';
import { loadName, phaseName } from '../production/memberTexts';

const NONE = 'none';
const OTHERS = 'others';

/**
 * The questions that colour can answer. Each gives the legend's `groups` as `{key, label, color}`,
 * and `keyOf(member)`.
 */
export const COLOURINGS = {
  stage: ({ theme: { tones }, stageOf }) => ({
    groups: [...STAGES]
      .reverse()
      .map((key) => ({ key, label: i18next.t(`stages.${key}`), color: tones[key].solid })),
    keyOf: stageOf ?? ((member) => member.stage),
  }),

  shipment({ theme: { tones, viewer }, shipments, shipmentId }) {
    // There are only so many colours to tell apart. They go to the load asked for, the next to leave, and the latest gone.
    const hasLeft = ({ status }) => status === 'departed' || status === 'delivered';
    const byDate = [...shipments].sort((one, other) => one.date.localeCompare(other.date));
    const ranked = [
      ...byDate.filter(({ id }) => id === shipmentId),
      ...byDate.filter((load) => !hasLeft(load)),
      ...byDate.filter(hasLeft).reverse(),
    ];
    const named = [...new Set(ranked)].slice(0, viewer.series.length);
    const ids = new Set(named.map(({ id }) => id));
    return {
      groups: [
        ...named.map(({ id, loadNo }, i) => ({ key: id, label: loadName(loadNo), color: viewer.series[i] })),
        { key: OTHERS, label: i18next.t('model.otherLoads'), color: viewer.others },
        { key: NONE, label: i18next.t('model.noLoad'), color: tones.neutral.solid },
      ],
      keyOf: ({ shipmentId: id }) => (id == null ? NONE : ids.has(id) ? id : OTHERS),
    };
  },

  phase({ theme: { tones, viewer }, members }) {
    const phases = [...new Set(members.map(({ phase }) => phase))].filter((phase) => phase != null);
    const { series } = viewer;
    return {
      groups: [
        ...phases
          .sort(compareMarks)
          .map((key, i) => ({ key, label: phaseName(key), color: series[i % series.length] })),
        { key: null, label: phaseName(null), color: tones.neutral.solid },
      ],
      keyOf: ({ phase }) => phase ?? null,
    };
  },

  trouble: ({ theme: { tones }, today }) => ({
    groups: Object.entries({ held: 'danger', late: 'warning', onTime: 'neutral', gone: 'shipped' }).map(
      ([key, tone]) => ({
        key,
        label: i18next.t(`model.trouble.${key}`),
        color: tones[tone].solid,
      }),
    ),
    keyOf(member) {
      if (member.held) return 'held';
      if (member.stage === 'shipped') return 'gone';
      return isLate(member, today) ? 'late' : 'onTime';
    },
  }),
};
