import X from 'lucide-react-native/icons/x';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  durationMs,
  radius,
  spacing,
} from '@/assets/theme';
import { AppText, Column, IconButton, Row } from '@/components/atoms';

import { NestedSheet, SheetLayer, SheetLayerContext } from './SheetLayer';

const DISMISS_DISTANCE = 80;

type Props = {
  /** Mounted only while `visible`, so state inside it resets on each opening. */
  children: ReactNode;
  /** Pinned below the content, for buttons. */
  footer?: ReactNode;
  /** `list`: nearly full height and no ScrollView, for children that scroll themselves. */
  layout?: 'content' | 'list';
  onClose: () => void;
  subtitle?: string;
  title: string;
  visible: boolean;
};

/**
 * iOS presents one modal at a time from a screen. The sheet therefore closes without a transition,
 * so that another can open in the same update. Render a sheet that opens on top of it as its child.
 */
export function BottomSheet({
  visible,
  ...panelProps
}: Props): null | ReactElement {
  const setNestedSheet = use(SheetLayerContext);

  if (!visible) {
    return null;
  }
  const panel = <SheetPanel {...panelProps} />;
  // When two nested modals close in one update, iOS dismisses only the inner one, and the outer blocks all touches.
  if (setNestedSheet && Platform.OS === 'ios') {
    return <NestedSheet setNestedSheet={setNestedSheet}>{panel}</NestedSheet>;
  }
  return (
    <Modal
      aria-label={panelProps.title}
      navigationBarTranslucent
      onRequestClose={panelProps.onClose}
      statusBarTranslucent
      transparent
    >
      <GestureHandlerRootView>
        <SheetLayer>{panel}</SheetLayer>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({
  children,
  footer,
  layout = 'content',
  onClose,
  subtitle,
  title,
}: Omit<Props, 'visible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entryOffset = useWindowDimensions().height / 2;
  const offset = useSharedValue(entryOffset);
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - offset.get() / entryOffset),
  }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: durationMs.normal }));
  }, [offset]);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onDeactivate: ({ translationY }) => {
      offset.set(withTiming(0, { duration: durationMs.fast }));
      if (translationY > DISMISS_DISTANCE) {
        onClose();
      }
    },
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    runOnJS: true,
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View
        aria-hidden
        onResponderRelease={onClose}
        onStartShouldSetResponder={() => true}
        style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          layout === 'list' && styles.fill,
          { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          panelStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.handle} />
            <Row align="flex-start">
              <Column fill gap="none" style={styles.titles}>
                <AppText numberOfLines={3} role="heading" variant="section">
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText numberOfLines={2} tone="muted">
                    {subtitle}
                  </AppText>
                ) : null}
              </Column>
              <IconButton
                icon={X}
                label="Close"
                onPress={onClose}
                tone="muted"
                variant="plain"
              />
            </Row>
          </View>
        </GestureDetector>
        {layout === 'list' ? (
          <View style={[styles.content, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  fill: { flex: 1 },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.outline,
    borderRadius: radius.full,
    height: 4,
    width: 36,
  },
  header: {
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  panel: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    flexShrink: 1,
  },
  scrim: { backgroundColor: colors.scrim },
  // The title's first line is level with the close button.
  titles: { paddingBottom: spacing.xs, paddingTop: 10 },
}));
