import { figuresOf } from '@portal/rules/production/figures.js';
import { STAGES } from '@portal/rules/production/stages.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PhaseRows, StageAmounts } from '../../components/production/overview/Breakdowns';
import { RecentActivity } from '../../components/production/overview/RecentActivity';
import { ShippingChart } from '../../components/production/overview/ShippingChart';
import { Standing } from '../../components/production/overview/Standing';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { formatDate } from '../../helpers/format';
import { useWhileFocused } from '../../hooks/production/useWhileFocused';
import { useCompanyToday, useProjectStore } from '../../hooks/production/useProjectStore';
import { useHasScreen } from '../../hooks/useScreens';
import { refreshTopic } from '../../sync/topics';

function Figures({ view, navigation }) {
  const { project, members } = view;
  const { t } = useTranslation();
  const today = useCompanyToday();
  const figures = useMemo(() => figuresOf(members, today), [members, today]);
  const { totals, curve, week, weekStart, phases } = figures;
  const projectId = project.id;
  const hasModel = useHasScreen('Model') && project.modelFileKey;
  const open = (filter) => navigation.navigate('Members', { projectId, ...filter });
  const byStage = STAGES.map((stage) => [
    stage,
    { count: totals.stageCounts[stage], weightKg: totals.stageWeightsKg[stage] },
  ]);
  if (members.length === 0)
    return <EmptyState title={t('members.noneYet')} message={t('members.noneYetWait')} />;

  return (
    <>
      <Standing figures={figures} onOpen={open} />
      {curve.length > 1 && (
        <>
          <SectionTitle title={t('overview.chart')} />
          <ShippingChart curve={curve} total={totals.memberTotal} today={today} onOpen={open} />
        </>
      )}
      <SectionTitle title={t('overview.week', { date: formatDate(weekStart) })} />
      <StageAmounts amounts={week} onOpen={(reached) => open({ reached, since: weekStart })} />
      <SectionTitle title={t('overview.byStage')} />
      <StageAmounts amounts={Object.fromEntries(byStage)} onOpen={(stage) => open({ stage })} />
      {phases[0].phase !== null && (
        <>
          <SectionTitle title={t('overview.byPhase')} />
          <PhaseRows
            phases={phases}
            onOpen={open}
            onShowIn3d={hasModel && ((phase) => navigation.navigate('Model', { projectId, phase }))}
          />
        </>
      )}
      <SectionTitle title={t('overview.activity')} />
      <RecentActivity view={view} />
    </>
  );
}

/** Where a job stands. It is worked out on the device, so each figure opens exactly its members, also offline. */
export default function ProjectOverviewScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const store = useWhileFocused(useProjectStore(projectId));
  return (
    <Screen
      title={t('overview.title')}
      subtitle={store.project?.name}
      onRefresh={() => refreshTopic({ topic: 'projects', projectId })}
    >
      <QueryState query={store}>{(view) => <Figures view={view} navigation={navigation} />}</QueryState>
    </Screen>
  );
}
