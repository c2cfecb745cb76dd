import { useIsFocused } from '@react-navigation/native';
import { CameraOff, Flashlight, FlashlightOff } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { CodeCamera, hasTorch, openCameraSettings } from '../../libs/CodeCamera';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';

/** The camera, framed in the `tone` of the last result. It runs only while its screen is on top. */
export function Viewfinder({ tone, small, onCode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const focused = useIsFocused();
  const { height } = useWindowDimensions();
  const [trouble, setTrouble] = useState(null);
  const [torch, setTorch] = useState(false);
  const settings = trouble === 'denied' && openCameraSettings;

  return (
    <>
      {trouble && (
        <Banner
          tone="neutral"
          icon={CameraOff}
          title={t(`scan.camera.${trouble}`)}
          message={t('scan.camera.instead')}
          action={settings ? { label: t('scan.camera.settings'), onPress: settings } : undefined}
        />
      )}
      <View
        style={[
          styles.frame,
          styles[tone],
          { height: height * (small ? 0.12 : 0.32) },
          trouble && styles.hidden,
        ]}
      >
        {focused && <CodeCamera torch={torch} onCode={onCode} onTrouble={setTrouble} />}
        <View style={styles.target} />
        {hasTorch && (
          <IconButton
            floating
            icon={torch ? FlashlightOff : Flashlight}
            label={t('scan.torch')}
            active={torch}
            onPress={() => setTorch(!torch)}
            style={styles.torch}
          />
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space, tones }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 6,
    borderColor: colors.codeInk,
    backgroundColor: colors.codeInk,
  },
  hidden: { display: 'none' },
  target: {
    height: '64%',
    aspectRatio: 1,
    borderRadius: radius.lg,
    borderWidth: 3,
    borderColor: colors.codePaper,
  },
  torch: { position: 'absolute', right: space.sm, bottom: space.sm },
  ...Object.fromEntries(Object.entries(tones).map(([name, { solid }]) => [name, { borderColor: solid }])),
}));
