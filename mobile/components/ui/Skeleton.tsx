import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import { useTheme } from '../../lib/theme/theme';
import { RADII } from '../../lib/theme/tokens';
import { RowGroup } from './Card';
import { Column, Row } from './Layout';

export function Skeleton({
  width = '100%',
  height = 16,
  radius = 6,
}: {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}): ReactElement {
  return (
    <View
      style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.border, opacity: 0.6 }}
    />
  );
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" accessible>
      <RowGroup>
        {Array.from({ length: rowCount }, (_value, index) => (
          <Row key={index} gap="md" padding="lg">
            <Skeleton width={40} height={40} radius={RADII.tile} />
            <Column fill gap="sm">
              <Skeleton width={index % 2 ? '55%' : '72%'} />
              <Skeleton width="40%" height={12} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}
