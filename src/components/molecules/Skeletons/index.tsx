import type { ReactElement, ReactNode } from 'react';

import { sizes } from '@/assets/theme';
import {
  AVATAR_SIZES,
  Card,
  Column,
  Row,
  SkeletonBlock,
} from '@/components/atoms';

import { ListCard } from '../ListCard';

const LEADING_SHAPES = {
  avatar: {
    height: AVATAR_SIZES.medium,
    shape: 'full',
    width: AVATAR_SIZES.medium,
  },
  tile: { height: 52, shape: 'control', width: 48 },
} as const;

type Props = { count?: number; leading?: 'none' | keyof typeof LEADING_SHAPES };

/** Announces its placeholder children as one "Loading" element. */
export function SkeletonGroup({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Column accessible aria-label="Loading" role="progressbar">
      {children}
    </Column>
  );
}

/** Rows in one card. */
export function ListSkeleton({
  count = 5,
  leading = 'avatar',
}: Props): ReactElement {
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: count }, (_, index) => (
          <RowPlaceholder key={index} leading={leading} />
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

/** Separate cards, each with a heading row and two lines. */
export function CardSkeleton({
  count = 3,
  leading = 'none',
}: Props): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <RowPlaceholder leading={leading} />
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** Labelled inputs. */
export function FormSkeleton({
  count = 4,
}: Pick<Props, 'count'>): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Column gap="sm" key={index}>
          <SkeletonBlock width="30%" />
          <SkeletonBlock height={sizes.button} shape="control" />
        </Column>
      ))}
    </SkeletonGroup>
  );
}

function RowPlaceholder({
  leading,
}: Required<Pick<Props, 'leading'>>): ReactElement {
  return (
    <Row style={{ minHeight: sizes.touchTarget }}>
      {leading !== 'none' && <SkeletonBlock {...LEADING_SHAPES[leading]} />}
      <Column fill gap="sm">
        <SkeletonBlock width="60%" />
        <SkeletonBlock height={10} width="40%" />
      </Column>
      <SkeletonBlock height={22} width={56} />
    </Row>
  );
}
