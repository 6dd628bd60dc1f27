import type { ReactElement } from 'react';

import type { Tone } from '@/assets/theme';
import { AppText, Icon, Row, type IconComponent } from '@/components/atoms';

type Props = {
  icon: IconComponent;
  numberOfLines?: number;
  text: string;
  tone?: Tone;
};

export function IconTextRow({
  icon,
  numberOfLines,
  text,
  tone = 'default',
}: Props): ReactElement {
  return (
    <Row align="flex-start" gap="sm">
      <Icon icon={icon} tone={tone === 'default' ? 'muted' : tone} />
      <AppText fill numberOfLines={numberOfLines} tone={tone}>
        {text}
      </AppText>
    </Row>
  );
}
