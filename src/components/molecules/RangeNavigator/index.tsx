import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/assets/theme';
import { AppText, Icon, IconButton, Row, Touchable } from '@/components/atoms';

type Props = {
  /** Opens a picker. */
  onChoose: () => void;
  /** Undefined disables the button, as it does for `onPrevious`. */
  onNext: (() => void) | undefined;
  onPrevious: (() => void) | undefined;
  title: string;
  /** Completes the labels "Previous …", "Next …" and "Choose …". */
  unitName: string;
};

/** The title of a date range, between buttons that step through ranges. */
export function RangeNavigator({
  onChoose,
  onNext,
  onPrevious,
  title,
  unitName,
}: Props): ReactElement {
  return (
    <Row gap="sm">
      <IconButton
        disabled={!onPrevious}
        icon={ChevronLeft}
        label={`Previous ${unitName}`}
        onPress={() => onPrevious?.()}
      />
      <Touchable
        aria-label={`Choose ${unitName}: ${title}`}
        onPress={onChoose}
        style={styles.title}
      >
        <AppText
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          variant="heading"
        >
          {title}
        </AppText>
        <Icon icon={ChevronDown} size="small" />
      </Touchable>
      <IconButton
        disabled={!onNext}
        icon={ChevronRight}
        label={`Next ${unitName}`}
        onPress={() => onNext?.()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
});
