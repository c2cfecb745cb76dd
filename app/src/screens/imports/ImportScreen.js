import { Boxes, CircleCheck, Download, Ellipsis, RefreshCw, Trash2, Weight } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { confirm, showActions } from '../../components/dialogs';
import { FigureCard, FigureRow } from '../../components/FigureCard';
import { ImportChoices } from '../../components/imports/ImportChoices';
import { ImportOutcome, tallyValues } from '../../components/imports/ImportOutcome';
import { WorkCard } from '../../components/imports/WorkCard';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Remarks } from '../../components/tables/Remarks';
import { RowProblems } from '../../components/tables/RowProblems';
import { Text } from '../../components/Text';
import { errorText } from '../../helpers/errors';
import { formatDateTime, formatKg, formatNumber, formatTonnes } from '../../helpers/format';
import { useImport, useImportActions } from '../../hooks/production/useImports';
import { showError } from '../../libs/toast';

const LONGEST_IN_KG = 100_000;
// Failures that do not lie in the file, so that another preview can succeed.
const PASSING = ['stale_preview', 'server_error', 'project_archived', 'project_full', 'unavailable'];

function Figures({ item: { memberCount, totalWeightKg } }) {
  const { t } = useTranslation();
  const weight = (totalWeightKg < LONGEST_IN_KG ? formatKg : formatTonnes)(totalWeightKg);
  return (
    <FigureRow>
      <FigureCard icon={Boxes} value={formatNumber(memberCount)} label={t('imports.members')} />
      <FigureCard icon={Weight} tone="info" value={weight} label={t('imports.weight')} />
    </FigureRow>
  );
}

function ModeChoice({ outcomes, replace, onChange }) {
  const { t } = useTranslation();
  if (outcomes.add.kept.count === 0) return null;
  return (
    <>
      <Segments
        label={t('imports.mode.label')}
        options={[false, true].map((value) => ({
          value,
          label: t(`imports.mode.${value ? 'replace' : 'add'}`),
        }))}
        value={replace}
        onChange={onChange}
      />
      <Text variant="caption" color="muted">
        {replace
          ? t('imports.mode.replaceHint', tallyValues(outcomes.replace.removed))
          : t('imports.mode.addHint', tallyValues(outcomes.add.kept))}
      </Text>
    </>
  );
}

export default function ImportScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useImport(route.params.importId);
  const { choose, apply, discard, shareOriginal } = useImportActions(route.params.importId);
  const [wantsReplace, setReplace] = useState(false);
  const item = query.data;
  const isSettled = item?.status === 'applied' || item?.step === 'applying';
  const replace = isSettled ? item.replace : wantsReplace && item?.outcomes?.add.kept.count > 0;
  const failure = item?.failure ?? (apply.error?.code === 'stale_preview' ? apply.error : null);
  const leaveFor = (screen) => navigation.popTo(screen, { projectId: item.projectId });

  function previewAgain(choices) {
    apply.reset();
    choose.mutate(choices, { onError: showError });
  }

  async function approve() {
    const { removed } = item.outcomes.replace;
    const question = {
      title: t('imports.retire.title', tallyValues(removed)),
      message: t('imports.retire.message'),
      confirmLabel: t('imports.mode.replace'),
      danger: true,
    };
    if (replace && removed.count > 0 && !(await confirm(question))) return;
    const onError = (error) => error.code !== 'stale_preview' && showError(error);
    apply.mutate({ replace, previewNo: item.previewNo }, { onError });
  }

  const menu = [
    {
      icon: Download,
      label: t('imports.original'),
      onPress: () => shareOriginal.mutate(item, { onError: showError }),
    },
    !isSettled && {
      icon: Trash2,
      label: t('imports.discard'),
      danger: true,
      onPress: () => discard.mutate(undefined, { onSuccess: () => leaveFor('Import'), onError: showError }),
    },
  ].filter(Boolean);

  function mainAction() {
    if (item.status === 'applied')
      return { title: t('imports.openProject'), onPress: () => leaveFor('Project') };
    if (PASSING.includes(failure?.code)) {
      return {
        icon: RefreshCw,
        title: t('imports.previewAgain'),
        loading: choose.isPending,
        onPress: () => previewAgain(item.choices),
      };
    }
    if (failure)
      return { variant: 'secondary', title: t('imports.another'), onPress: () => leaveFor('Import') };
    if (item.status === 'working') return { title: t(`imports.steps.${item.step}`), loading: true };
    const loading = apply.isPending || choose.isPending;
    return { title: t(replace ? 'imports.applyReplace' : 'imports.apply'), loading, onPress: approve };
  }

  return (
    <Screen
      title={t(item?.status === 'applied' ? 'imports.title' : 'imports.preview')}
      subtitle={item?.fileName}
      actions={[
        item && {
          icon: Ellipsis,
          label: t('common.options'),
          onPress: () => showActions({ title: item.fileName, actions: menu }),
        },
      ]}
      top={failure && item.problemCount === 0 && <Banner tone="danger" message={errorText(failure)} />}
      footer={item && <Button {...mainAction()} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() => (
          <>
            {item.status === 'working' && (item.step === 'applying' || !(item.table || item.model)) && (
              <WorkCard
                title={t(`imports.steps.${item.step}`)}
                hint={t('imports.steps.hint')}
                progress={item.progress}
              />
            )}
            {item.status === 'applied' && (
              <Banner
                tone="success"
                icon={CircleCheck}
                message={t('imports.appliedAt', { at: formatDateTime(item.appliedAt) })}
              />
            )}
            <RowProblems problems={item.problems} problemCount={item.problemCount} />
            {item.outcomes && <Figures item={item} />}
            {item.outcomes && !isSettled && (
              <ModeChoice outcomes={item.outcomes} replace={replace} onChange={setReplace} />
            )}
            <Remarks remarks={item.warnings.filter(({ code }) => !(replace && code.startsWith('repeats')))} />
            {item.outcomes && <ImportOutcome item={item} replace={replace} />}
            {!isSettled && <ImportChoices item={item} onChange={previewAgain} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
