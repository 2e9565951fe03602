import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export type IconListItem = [icon: IconName, text: string];

/** Short statements, each after an icon. False items are skipped. */
export function IconList({ items }: { items: (IconListItem | false)[] }): ReactElement {
  return (
    <Column gap="sm">
      {items
        .filter((item) => item !== false)
        .map(([icon, text], index) => (
          <Row key={index} gap="md" align="flex-start">
            <Icon name={icon} size={20} color="accentText" />
            <Text variant="small">{text}</Text>
          </Row>
        ))}
    </Column>
  );
}
