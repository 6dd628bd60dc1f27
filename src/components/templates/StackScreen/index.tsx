import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText, Column, IconButton, Row } from '@/components/atoms';

import { ScreenFrame, type ScreenFrameProps } from '../ScreenFrame';

export type ScreenProps = ScreenFrameProps & {
  /** Icon buttons or a chip, at the right of the header. */
  actions?: ReactNode;
  subtitle?: string;
  title: string;
};

export function StackScreen({
  actions,
  subtitle,
  title,
  ...frameProps
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const canGoBack = navigation.canGoBack();

  return (
    <ScreenFrame
      {...frameProps}
      header={
        <Row
          gap="sm"
          style={[styles.header, canGoBack && styles.withBackButton]}
        >
          <Row fill gap="xs">
            {canGoBack && (
              <IconButton
                icon={ArrowLeft}
                label="Back"
                onPress={() => navigation.goBack()}
                variant="plain"
              />
            )}
            <Column fill gap="none">
              <AppText
                maxFontSizeMultiplier={1.5}
                numberOfLines={2}
                role="heading"
                variant="section"
              >
                {title}
              </AppText>
              {subtitle ? (
                <AppText
                  maxFontSizeMultiplier={1.5}
                  numberOfLines={1}
                  tone="muted"
                  variant="caption"
                >
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
          </Row>
          {actions}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  withBackButton: { paddingLeft: spacing.xs },
});
