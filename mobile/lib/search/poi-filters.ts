import { type PoiFilter, poiFilterSchema } from '@saltbush/core/api/pois';
import { parseFilterPhrase } from '@saltbush/core/search/filter-phrases';
import { splitWords } from '@saltbush/core/search/normalize';
import { splitNearClause } from '@saltbush/core/search/parse-query';
import { z } from 'zod';
import type { Setting } from '../settings/settings';
import { useSetting } from '../settings/use-setting';

/** The traveller's filters, which every list and map of camps or fuel applies. */
export const POI_FILTERS_SETTING: Setting<PoiFilter[]> = {
  key: 'poiFilters',
  scope: 'device',
  schema: z.array(poiFilterSchema),
  defaultValue: [],
};

export interface PoiFilterControls {
  savedFilters: PoiFilter[];
  typedFilters: PoiFilter[];
  toggleFilter: (filter: PoiFilter) => void;
}

/** Turning off a filter that `text` sets removes the filter words from the text, and saves the other filters. */
export function usePoiFilters(text: string, onTextChange: (text: string) => void): PoiFilterControls {
  const { value: savedFilters, updateValue } = useSetting(POI_FILTERS_SETTING);
  const { subjectText, townText } = splitNearClause(text);
  const phrase = parseFilterPhrase(splitWords(subjectText));
  return {
    savedFilters,
    typedFilters: phrase?.filters ?? [],
    toggleFilter(filter) {
      const movedFilters = phrase?.filters.includes(filter) ? phrase.filters : [];
      if (phrase && movedFilters.length > 0)
        onTextChange(phrase.words.join(' ') + (townText && ` near ${townText}`));
      updateValue((current) => {
        const filters = new Set([...current, ...movedFilters]);
        if (!filters.delete(filter)) filters.add(filter);
        return [...filters];
      });
    },
  };
}
