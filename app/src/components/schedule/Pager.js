import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../hooks/useTheme';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { Text } from '../Text';

/** The month or day in view, with the way to its neighbours and, when away from it, to today. */
export function Pager({ unit, title, onStep, onToday }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Inline style={styles.pager}>
      <Text variant="heading" heading style={styles.title}>
        {title}
      </Text>
      {onToday && <Chip label={t('common.today')} onPress={onToday} />}
      <IconButton icon={ChevronLeft} label={t(`schedule.previous.${unit}`)} onPress={() => onStep(-1)} />
      <IconButton icon={ChevronRight} label={t(`schedule.next.${unit}`)} onPress={() => onStep(1)} />
    </Inline>
  );
}

const useStyles = makeStyles(() => ({ pager: { gap: 0, paddingLeft: 14 }, title: { flex: 1 } }));
