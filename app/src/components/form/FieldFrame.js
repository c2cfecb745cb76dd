import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { Text } from '../Text';

/** A field's label above it, and its error or hint below. */
export function FieldFrame({ label, optional, hint, error, style, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="label">
          {label}
          {optional && <Text variant="caption">{`  ${t('common.optional')}`}</Text>}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ field: { gap: 6, marginTop: space.xs } }));
