import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useRuntime } from '../../lib/runtime/context';
import { Button } from '../ui/Button';

export function NextPageButton({
  label,
  query,
}: {
  label: string;
  query: UseInfiniteQueryResult;
}): ReactElement | null {
  const { feedback } = useRuntime();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={label}
      isBusy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage({ throwOnError: true }).catch(feedback.showError)}
    />
  );
}
