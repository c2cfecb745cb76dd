import { Inbox } from 'lucide-react-native';
import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import { Button } from './Button';
import { IconTint } from './IconTint';
import { Text } from './Text';

/** A round icon, a title, one line, and what to do next as `action: {label, onPress}`. */
export function EmptyState({ icon = Inbox, tone, title, message, action, compact, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.state, compact && styles.compact]}>
      <IconTint icon={icon} tone={tone} size={compact ? 44 : 64} round />
      <View style={styles.texts}>
        <Text variant={compact ? 'strong' : 'heading'} align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Button
          variant="secondary"
          title={action.label}
          icon={action.icon}
          loading={action.loading}
          onPress={action.onPress}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  state: { alignItems: 'center', gap: space.lg, paddingHorizontal: space.xl, paddingVertical: 56 },
  compact: { gap: space.sm, paddingVertical: space.lg },
  texts: { gap: space.xs, maxWidth: 360, width: '100%' },
}));
