import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  onStep: (step: 1 | -1) => void;
}

export function Stepper({ label, value, min, max, onStep }: Props): ReactElement {
  return (
    <Row gap="xs" role="group" aria-label={label}>
      <Text variant="bodyStrong" style={{ flex: 1 }}>
        {label}
      </Text>
      <IconButton
        variant="inset"
        icon="remove"
        label={`${label}: fewer`}
        disabled={value <= min}
        onPress={() => onStep(-1)}
      />
      <Text variant="heading" align="center" aria-live="polite" style={{ minWidth: 40 }}>
        {value}
      </Text>
      <IconButton
        variant="inset"
        icon="add"
        label={`${label}: more`}
        disabled={value >= max}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
