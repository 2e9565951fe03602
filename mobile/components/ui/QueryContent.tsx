import type { ReactNode } from 'react';
import { SkeletonRows } from './Skeleton';
import { ErrorPanel } from './StatePanel';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  placeholder?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or else its error with a retry button, or else a skeleton. */
export function QueryContent<Data>({
  query,
  placeholder = <SkeletonRows />,
  children,
}: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorPanel error={query.error} onRetry={() => void query.refetch()} /> : placeholder;
}
