import type { SearchResult } from '@saltbush/core/api/search';

// SKELETON
export function SearchResultSheet(_props: { result: SearchResult; onClose: () => void }): null {
  return null;
}
