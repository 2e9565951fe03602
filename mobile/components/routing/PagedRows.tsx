import { formatInteger } from '@saltbush/core/format/units';
import { type ReactElement, useState } from 'react';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';

const FIRST_PAGE_SIZE = 6;
const PAGE_SIZE = 40;

interface Props<Item> {
  items: readonly Item[];
  /** The plural noun for `items`. */
  itemsLabel: string;
  firstPageSize?: number;
  renderRow: (item: Item, index: number) => ReactElement;
}

/** A card of rows that grows on request, because a long route has hundreds and a sheet cannot virtualise them. */
export function PagedRows<Item>({
  items,
  itemsLabel,
  firstPageSize = FIRST_PAGE_SIZE,
  renderRow,
}: Props<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(firstPageSize);
  const hiddenCount = items.length - visibleCount;
  return (
    <RowGroup>
      {items.slice(0, visibleCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`More ${itemsLabel} (${formatInteger(hiddenCount)})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
