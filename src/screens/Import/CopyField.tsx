import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { createThemedStyles, radius, spacing } from '@/assets/theme';
import { AppText, FieldFrame, IconButton, Row, showToast } from '@/components';
import { usePlatformServices } from '@/platform';

export function CopyField({
  hint,
  label,
  value,
}: {
  hint?: string;
  label: string;
  value: string;
}): ReactElement {
  const styles = useStyles();
  const { clipboard } = usePlatformServices();

  function copyValue(): void {
    clipboard.writeText(value);
    showToast(`${label} copied`);
  }

  return (
    <FieldFrame hint={hint} label={label}>
      <Row gap="xs" style={styles.box}>
        <AppText fill selectable variant="caption">
          {value}
        </AppText>
        <IconButton
          icon={Copy}
          label={`Copy ${label.toLowerCase()}`}
          onPress={copyValue}
          tone="accent"
          variant="plain"
        />
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.control,
    padding: spacing.xs,
    paddingLeft: spacing.md,
  },
}));
