import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText, Column, Row } from '@/components/atoms';

import { ScreenFrame, useIsInsideTabs } from '../ScreenFrame';
import { StackScreen, type ScreenProps } from '../StackScreen';

/** A screen with a large title. Pushed on the stack, as a lead's Settings is, it becomes a `StackScreen`. */
export function TabScreen(props: ScreenProps): ReactElement {
  const { actions, subtitle, title, ...frameProps } = props;

  if (!useIsInsideTabs()) {
    return <StackScreen {...props} />;
  }

  return (
    <ScreenFrame
      {...frameProps}
      header={
        <Row gap="sm" style={styles.header}>
          <Column fill gap="none">
            <AppText
              adjustsFontSizeToFit
              numberOfLines={1}
              role="heading"
              variant="title"
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                maxFontSizeMultiplier={1.3}
                numberOfLines={2}
                tone="muted"
              >
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          {actions}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
