import {
  Children,
  type ComponentProps,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII } from '../../lib/theme/tokens';
import { Column, Divider } from './Layout';

export function Card({ style, ...props }: ComponentProps<typeof Column>): ReactElement {
  return <Column {...props} style={[useStyles().card, style]} />;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
