import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Tone } from '@/assets/theme';
import { AppText, Column, Row } from '@/components/atoms';

/** The window width that each character of a hero figure needs, with the margins of its card. */
const WIDTH_PER_CHARACTER = 30;

type Props = { chip?: ReactNode; label: string; tone?: Tone; value: string };

/** The main figure of a card, under its label. A long figure takes a smaller size. */
export function HeroFigure({ chip, label, tone, value }: Props): ReactElement {
  const { fontScale, width } = useWindowDimensions();
  const fitsHeroSize = value.length * WIDTH_PER_CHARACTER * fontScale <= width;

  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between" wrap>
        <AppText tone="muted" variant="overline">
          {label}
        </AppText>
        {chip}
      </Row>
      <AppText
        aria-label={`${label}: ${value}`}
        tabular
        tone={tone}
        variant={fitsHeroSize ? 'hero' : 'title'}
      >
        {value}
      </AppText>
    </Column>
  );
}
