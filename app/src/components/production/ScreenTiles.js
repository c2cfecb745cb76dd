import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useScreens } from '../../hooks/useScreens';
import { FigureCard, FigureRow } from '../FigureCard';

/** Turns `{screen, icon, label}` entries into actions that open it with `params`, if this person has the screen. */
export function useScreenLinks(links, params) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const screens = useScreens();
  return links
    .filter((link) => link && screens.some(({ name }) => name === link.screen))
    .map(({ screen, icon, label }) => ({ icon, label: t(label), onPress: () => navigate(screen, params) }));
}

/** Such links as a row of tiles. */
export function ScreenTiles({ links, params }) {
  const tiles = useScreenLinks(links, params);
  if (tiles.length === 0) return null;
  return (
    <FigureRow>
      {tiles.map((tile) => (
        <FigureCard key={tile.label} {...tile} />
      ))}
    </FigureRow>
  );
}
