import type { ReactElement } from 'react';

import { Card, Column, ListSkeleton, Row, SkeletonBlock } from '@/components';

export function PayrollSkeleton({
  leading,
}: {
  leading: 'avatar' | 'tile';
}): ReactElement {
  return (
    <Column>
      <Card>
        <SkeletonBlock width="30%" />
        <SkeletonBlock height={44} shape="control" width="65%" />
        <Row>
          <SkeletonBlock height={36} shape="control" width="40%" />
          <SkeletonBlock height={36} shape="control" width="40%" />
        </Row>
        <SkeletonBlock height={10} />
      </Card>
      <ListSkeleton count={4} leading={leading} />
    </Column>
  );
}
