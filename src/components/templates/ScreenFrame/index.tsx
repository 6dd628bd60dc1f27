import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing, type Spacing } from '@/assets/theme';

import { useRefreshControl } from './useRefreshControl';

export type ScreenFrameProps = {
  children: ReactNode;
  /** Pinned above the keyboard or the bottom edge, for the primary action. */
  footer?: ReactNode;
  /** The space between children. Forms use `lg`. */
  gap?: Spacing;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** False for a child that scrolls and pads itself, such as `PagedList`. */
  scroll?: boolean;
  /** Pinned below the header, for filters and search. */
  toolbar?: ReactNode;
};

/** The bottom padding that keeps the end of a scrolling child clear of the home bar. */
export const ContentInsetContext = createContext(0);

export function useIsInsideTabs(): boolean {
  return use(TabBarLayoutContext) !== undefined;
}

export function ScreenFrame({
  children,
  footer,
  gap = 'md',
  header,
  onRefresh,
  scroll = true,
  toolbar,
}: ScreenFrameProps & { header?: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  // The tab bar covers the bottom inset itself.
  const bottomInset = useIsInsideTabs() ? 0 : insets.bottom;
  // Without a footer, content scrolls under the home bar and ends clear of it.
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingBottom: bottomInset - contentInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingTop: insets.top,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        {scroll ? (
          <ScrollView
            contentContainerStyle={[
              styles.content,
              { gap: spacing[gap], paddingBottom: spacing.lg + contentInset },
            ]}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <ContentInsetContext value={contentInset}>
            <View style={styles.fill}>{children}</View>
          </ContentInsetContext>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
  },
  fill: { flex: 1 },
  footer: {
    backgroundColor: colors.canvas,
    // Fades the content that scrolls beneath the footer.
    boxShadow: `0 -6px 8px 0 ${colors.canvas}`,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  screen: { backgroundColor: colors.canvas, flex: 1 },
  toolbar: {
    gap: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));
