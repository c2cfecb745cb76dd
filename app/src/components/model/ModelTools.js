import { Box, History, Maximize, Palette, Scissors } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { ChoiceSheet } from '../ChoiceSheet';
import { showActions } from '../dialogs';
import { IconButton } from '../IconButton';
import { COLOURINGS } from './colourings';

const VIEWS = ['home', 'top', 'front', 'side'];
const FIRST_CUT = { axis: 'z', at: 0.6, flipped: false };

/** The round buttons down the side of the picture. */
export function ModelTools({ view: { colouring, tool, cut, change } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);

  const chooseView = () =>
    showActions({
      title: t('model.lookFrom'),
      actions: VIEWS.map((name) => ({
        label: t(`model.views.${name}`),
        onPress: () => change({ flight: { view: name } }),
      })),
    });
  const toggleSection = () =>
    change(tool === 'section' ? { tool: null, cut: null } : { tool: 'section', cut: cut ?? FIRST_CUT });
  const toggleReplay = () =>
    change({ tool: tool === 'replay' ? null : 'replay', ...(colouring !== 'stage' && { groups: [] }) });

  return (
    <View style={styles.tools}>
      <IconButton floating icon={Maximize} label={t('model.fit')} onPress={() => change({ flight: {} })} />
      <IconButton floating icon={Box} label={t('model.lookFrom')} onPress={chooseView} />
      <IconButton
        floating
        icon={Palette}
        label={t('model.colourBy')}
        active={colouring !== 'stage'}
        onPress={() => setChoosing(true)}
      />
      <IconButton
        floating
        icon={Scissors}
        label={t('model.section.title')}
        active={Boolean(cut)}
        onPress={toggleSection}
      />
      <IconButton
        floating
        icon={History}
        label={t('model.replay.title')}
        active={tool === 'replay'}
        onPress={toggleReplay}
      />
      <ChoiceSheet
        visible={choosing}
        title={t('model.colourBy')}
        options={Object.keys(COLOURINGS).map((value) => ({ value, label: t(`model.colourings.${value}`) }))}
        value={colouring}
        onChange={(name) => change({ colouring: name, groups: [], tool: tool === 'replay' ? null : tool })}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ tools: { gap: space.sm, pointerEvents: 'box-none' } }));
