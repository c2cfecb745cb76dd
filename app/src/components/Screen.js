import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { makeStyles } from '../hooks/useTheme';
import { useWideWindow } from '../hooks/useWideWindow';
import { WideFooter } from './Button';
import { Header, useIsTab } from './Header';
import { OfflineStrip } from './OfflineStrip';

/** The page's margins, gaps and readable width, for content that does its own scrolling. */
export const usePageStyles = makeStyles(({ space, size }) => ({
  column: { width: '100%', maxWidth: size.readable, alignSelf: 'center' },
  content: { padding: space.lg, paddingTop: space.md, gap: space.md },
}));

/**
 * The frame of every screen: header, offline strip, content and the `footer` bar for the main action.
 * Content scrolls, with margins and gaps. `scroll={false}` gives the bare area to a list or a viewer.
 * `top` stays fixed above the content, and `header` replaces the standard header (null for none).
 */
export function Screen({
  header,
  top,
  footer,
  scroll = true,
  plain,
  onRefresh,
  scrollRef,
  contentStyle,
  children,
  ...heading
}) {
  const styles = useStyles();
  const page = usePageStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const wide = useWideWindow();
  const aboveTabBar = useIsTab() && !wide;
  const bottomInset = aboveTabBar ? 0 : insets.bottom;
  const pull = usePullToRefresh(onRefresh);
  const { title } = heading;

  useEffect(() => {
    if (typeof title === 'string') navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={focused && Platform.OS !== 'web'}
      role={Platform.OS === 'web' ? 'main' : undefined}
      style={[styles.screen, plain && styles.plain, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {header === undefined ? <Header {...heading} /> : header}
      <OfflineStrip />
      {top && <View style={[page.column, page.content, styles.top]}>{top}</View>}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          refreshControl={pull && <RefreshControl {...pull} />}
          contentContainerStyle={[styles.scrolled, { paddingBottom: footer ? 0 : bottomInset }]}
        >
          <View style={[page.column, page.content, styles.scrolled, contentStyle]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={[page.column, styles.actions]}>
            <WideFooter value={wide}>{footer}</WideFooter>
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  plain: { backgroundColor: colors.card },
  top: { paddingBottom: space.xs },
  scrolled: { flexGrow: 1 },
  fill: { flex: 1 },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  actions: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
}));
