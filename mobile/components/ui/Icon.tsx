import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { ColorName } from '../../lib/theme/colors';
import { useTheme } from '../../lib/theme/theme';

type IoniconName = keyof typeof Ionicons.glyphMap;
type MaterialName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons name, or `{ material }` for the camping symbols that Ionicons lacks. */
export type IconName = IoniconName | { material: MaterialName };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 22,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  const props = { size, color: useTheme().colors[color], 'aria-hidden': true };
  return typeof name === 'string' ? (
    <Ionicons name={name} {...props} />
  ) : (
    <MaterialCommunityIcons name={name.material} {...props} />
  );
}
