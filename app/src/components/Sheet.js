import { X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import { IconButton } from './IconButton';
import { SheetFrame } from './shell/SheetFrame';
import { Text } from './Text';

/** A bottom sheet. Its content scrolls, and exists only while it is `visible`. `flush` suits rows. */
export function Sheet({ visible = true, onClose, title, subtitle, top, footer, flush, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!visible) return null;
  const heading = (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          {Boolean(title) && (
            <Text variant="heading" heading>
              {title}
            </Text>
          )}
          {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
        </View>
        <IconButton icon={X} color="muted" label={t('common.close')} onPress={onClose} />
      </View>
      {top}
    </View>
  );
  return (
    <SheetFrame
      label={title ?? t('common.options')}
      onClose={onClose}
      heading={heading}
      footer={footer && <View style={styles.footer}>{footer}</View>}
    >
      <View style={flush ? styles.flush : styles.content}>{children}</View>
    </SheetFrame>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { paddingHorizontal: space.lg, paddingBottom: space.xs, gap: space.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  titles: { flex: 1 },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.md },
  flush: { paddingHorizontal: 2, paddingBottom: space.lg },
  footer: { padding: space.lg, paddingTop: space.xs, gap: space.sm },
}));
