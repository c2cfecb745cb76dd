import { valueAtSerial } from '@portal/viewer/protocol.js';
import { Ellipsis, Search } from 'lucide-react-native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useModelFile } from '../../hooks/model/useModelFile';
import { useModelView } from '../../hooks/model/useModelView';
import { useReplay } from '../../hooks/model/useReplay';
import { useCompanyToday } from '../../hooks/production/useProjectStore';
import { makeStyles } from '../../hooks/useTheme';
import { showActions } from '../dialogs';
import { Screen } from '../Screen';
import { BottomPanel } from './BottomPanel';
import { FindSheet } from './FindSheet';
import { Legend, Narrowings } from './Legend';
import { ModelCanvas } from './ModelCanvas';
import { ModelDownload, NewerModel } from './ModelDownload';
import { ModelTools } from './ModelTools';
import { ReplayControls } from './ReplayControls';
import { SectionControls } from './SectionControls';
import { SelectionPanel } from './SelectionPanel';
import { UndrawnSheet } from './UndrawnSheet';
import { usePainting } from './usePainting';
import { viewMenu } from './viewMenu';

const LEGEND_HEIGHT = 64;
const TOOLS_WIDTH = 40;
const USUAL_PANEL_HEIGHT = 190;

/** The model screen of a loaded project that has a model. */
export function ModelWorkspace({ store, params }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useCompanyToday();
  const file = useModelFile(store.project);
  const view = useModelView(store, params, today);
  const replay = useReplay(store, today, view.tool === 'replay');
  const { paint, legend, shown } = usePainting(store, view, replay.stageOf, today);
  const [contents, setContents] = useState(null);
  const [sheet, setSheet] = useState(null);
  const [panelHeight, setPanelHeight] = useState(USUAL_PANEL_HEIGHT);

  const { focused, selectedSerials: selected, tool, cut, flight } = view;
  const isDrawn = useMemo(
    () => (member) => !contents || valueAtSerial(contents.drawn, member.serial) > 0,
    [contents],
  );
  const undrawn = useMemo(() => focused.filter((member) => !isDrawn(member)), [focused, isDrawn]);
  const isSelecting = selected.length > 0 || view.selectingSeveral;
  const bottom = isSelecting || tool ? panelHeight : 0;
  const insets = useMemo(() => ({ top: LEGEND_HEIGHT, right: TOOLS_WIDTH, bottom }), [bottom]);

  const listing = { undrawnCount: undrawn.length, onUndrawn: () => setSheet('undrawn') };
  const isNarrowed = shown.length < store.members.length;
  const openMenu = () =>
    showActions({
      title: t('model.title'),
      actions: viewMenu({ view, shown, isNarrowed, hasSurroundings: contents.hasSurroundings, ...listing }),
    });
  const actions = [
    { icon: Search, label: t('model.find'), onPress: () => setSheet('find') },
    { icon: Ellipsis, label: t('common.options'), onPress: openMenu },
  ];

  if (!file.model) {
    return (
      <Screen title={t('model.title')} subtitle={store.project.name}>
        <ModelDownload file={file} />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      title={t('model.title')}
      subtitle={t('model.kept', { revision: file.model.revision })}
      actions={contents ? actions : []}
    >
      <ModelCanvas
        scene={{ uri: file.model.uri, paint, selected, cut, insets, flight }}
        onTap={view.tap}
        onShown={setContents}
        onBadFile={file.repair}
      >
        <View testID="model-controls" style={styles.top}>
          {file.isOutdated && (
            <NewerModel file={file} revision={store.project.modelRevision} style={styles.banner} />
          )}
          <Legend legend={legend} view={view} {...listing} />
          <View style={styles.sides}>
            <Narrowings view={view} shipments={store.shipments} />
            <ModelTools view={view} />
          </View>
        </View>
        {bottom > 0 && (
          <BottomPanel height={panelHeight} onHeight={(height) => height > 0 && setPanelHeight(height)}>
            {tool === 'section' && <SectionControls view={view} />}
            {tool === 'replay' && (
              <ReplayControls replay={replay} onClose={() => view.change({ tool: null })} />
            )}
            {isSelecting && <SelectionPanel store={store} view={view} today={today} isDrawn={isDrawn} />}
          </BottomPanel>
        )}
      </ModelCanvas>
      {sheet === 'find' && <FindSheet store={store} onFind={view.find} onClose={() => setSheet(null)} />}
      {sheet === 'undrawn' && (
        <UndrawnSheet members={undrawn} onChoose={view.select} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  top: { position: 'absolute', top: space.sm, left: 0, right: 0, gap: space.xs, pointerEvents: 'box-none' },
  banner: { marginHorizontal: space.lg },
  sides: {
    flexDirection: 'row',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
    pointerEvents: 'box-none',
  },
}));
