import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../Row';

const useNothing = () => undefined;

/** The row in More of a route that declares a `menu`. */
export function MenuRoute({ route: { name, menu } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone, title, hint, useBadge = useNothing, useHint = useNothing } = menu;
  return (
    <Row
      {...{ icon, tone }}
      title={t(title)}
      subtitle={useHint() ?? (hint && t(hint))}
      badge={useBadge()}
      onPress={() => navigation.navigate(name)}
    />
  );
}
