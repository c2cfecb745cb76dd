import i18next from 'i18next';
import { CircleAlert } from 'lucide-react-native';
import { Component } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** Catches a screen that cannot be drawn or downloaded, so that the rest of the app goes on. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError = (error) => ({ error });

  // In a browser the cause may be a script that an upgrade has replaced, which only a reload cures.
  retry = () => {
    if (Platform.OS === 'web' && navigator.onLine) globalThis.location.reload();
    else this.setState({ error: null });
  };

  render() {
    if (!this.state.error) return this.props.children;
    return (
      <View role="alert" style={styles.page}>
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={i18next.t('common.screenFailed')}
          message={i18next.t('common.screenFailedHint')}
          action={{ label: i18next.t('common.retry'), onPress: this.retry }}
        >
          {this.props.onBack && (
            <Button variant="link" title={i18next.t('common.back')} onPress={this.props.onBack} />
          )}
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });
