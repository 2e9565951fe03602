import type { ConditionSource } from '@saltbush/core/api/conditions';
import { isSourceStale } from '@saltbush/core/conditions/official-coverage';
import { formatAge } from '@saltbush/core/format/dates';
import type { ReactElement } from 'react';
import { useClock } from '../../lib/runtime/use-clock';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

const CLOCK_INTERVAL_MS = 60_000;

/** When `source` was last imported, as a warning once that is stale, and its publisher's credit. */
export function SourceCredit({ source }: { source: ConditionSource }): ReactElement {
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  const age = formatAge(source.importedAt, nowMs);
  return (
    <Column>
      {isSourceStale(source, nowMs) ? (
        <Text
          variant="smallStrong"
          color="warning"
        >{`Last imported ${age}. Roads may have closed since.`}</Text>
      ) : (
        <Text variant="small" color="textSecondary">{`Last imported ${age}`}</Text>
      )}
      <Text variant="caption" color="textTertiary">
        {source.credit}
      </Text>
    </Column>
  );
}
