import { LIMITS } from '@saltbush/core/api/limits';
import { SEARCH_LIMIT_MESSAGE, type SearchResult } from '@saltbush/core/api/search';
import { formatDecimalCoordinates } from '@saltbush/core/format/units';
import { listApplicableFilters } from '@saltbush/core/pois/filters';
import { getCategoryPhrase } from '@saltbush/core/search/categories';
import { formatFilterPhrase } from '@saltbush/core/search/filter-phrases';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, type TextInput } from 'react-native';
import { FilterChips } from '../../components/search/FilterChips';
import { SearchFilters, type SearchInput } from '../../components/search/SearchFilters';
import type { MenuAction } from '../../components/ui/ActionMenu';
import { HorizontalList } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { playHaptic } from '../../lib/feedback/haptics';
import { usePoiFilters } from '../../lib/search/poi-filters';
import { listResultSections } from '../../lib/search/result-sections';
import { useRecentResults } from '../../lib/search/use-recent-results';
import { useSearch } from '../../lib/search/use-search';
import { useSearchOrigin } from '../../lib/search/use-search-origin';
import { SPACING } from '../../lib/theme/tokens';
import { useWaypoints } from '../../lib/waypoints/use-waypoints';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

interface Props {
  title: string;
  shortcuts: readonly MenuAction[];
  onSelect: (result: SearchResult) => void;
  /** Offered for a search by category. `text` repeats that search without its town. */
  onShowOnMap?: (text: string, pois: SearchResult[]) => void;
  onBack?: () => void;
}

/** The search page, shared by the Search screen and the place picker. */
export function SearchView({ title, shortcuts, onSelect, onShowOnMap, onBack }: Props): ReactElement {
  const fieldRef = useRef<TextInput>(null);
  const [input, setInput] = useState<SearchInput>({ text: '', townText: null, usesMapArea: false });
  const changeInput = (changes: Partial<SearchInput>): void =>
    setInput((current) => ({ ...current, ...changes }));
  const { isOnline } = useConnectivity();
  const { position, mapCenter } = useSearchOrigin();
  const { addRecentResult } = useRecentResults();
  const waypoints = useWaypoints().data;
  const filterControls = usePoiFilters(input.text, (value) => changeInput({ text: value }));
  const { savedFilters, typedFilters } = filterControls;

  const areaCenter = input.usesMapArea || !position ? mapCenter : null;
  const origin = areaCenter ?? position;
  const [text, townText] = [input.text.trim(), input.townText?.trim()];
  const request = useMemo(
    () =>
      text || townText
        ? {
            q: text,
            near: townText,
            origin: origin ? formatDecimalCoordinates(origin) : undefined,
            filters: savedFilters,
          }
        : null,
    [text, townText, origin, savedFilters],
  );
  const search = useSearch(request);
  const sections = useMemo(
    () => (search.data ? listResultSections(search.data, waypoints ?? [], origin) : []),
    [search.data, waypoints, origin],
  );
  const { kinds = [], pois = [] } = search.data?.response ?? {};
  const applicableFilters = listApplicableFilters(kinds);
  const categoryPhrase = pois.length > 0 && getCategoryPhrase(kinds);

  function selectResult(result: SearchResult | undefined): void {
    if (!result) return;
    Keyboard.dismiss();
    playHaptic('selection');
    addRecentResult(result);
    onSelect(result);
  }
  function clearText(): void {
    changeInput({ text: '' });
    fieldRef.current?.focus();
  }

  return (
    <Screen title={title} onBack={onBack} hasOwnScroll>
      <Column style={styles.field}>
        <TextField
          ref={fieldRef}
          label="Search"
          isLabelHidden
          icon="search-outline"
          placeholder="Track, place, address or town"
          value={input.text}
          onChangeText={(value) => changeInput({ text: value })}
          onSubmitEditing={() =>
            search.isCurrent &&
            sections.length === 1 &&
            sections[0]?.results.length === 1 &&
            selectResult(sections[0].results[0])
          }
          maxLength={LIMITS.searchTextLength}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          accessory={input.text ? <IconButton icon="close" label="Clear search" onPress={clearText} /> : null}
        />
      </Column>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.content}
      >
        <SearchFilters input={input} canUseMapArea={Boolean(position && mapCenter)} onChange={changeInput} />
        {applicableFilters.length + typedFilters.length > 0 && (
          <Column role="group" aria-label="Filters" style={styles.filters}>
            <HorizontalList>
              <FilterChips filters={applicableFilters} controls={filterControls} />
            </HorizontalList>
          </Column>
        )}
        {input.text.length >= LIMITS.searchTextLength && (
          <Notice tone="warning" message={SEARCH_LIMIT_MESSAGE} />
        )}
        {!isOnline && (
          <Notice
            icon="cloud-offline-outline"
            tone="warning"
            message="Offline – showing downloaded results only"
          />
        )}
        {request ? (
          <QueryContent query={search}>
            {(outcome) => (
              <SearchResults
                outcome={outcome}
                sections={sections}
                isWaitingForServer={search.isWaitingForServer}
                onRetry={search.hasServerFailed ? search.refetch : undefined}
                onShowOnMap={
                  onShowOnMap && categoryPhrase
                    ? () => onShowOnMap(formatFilterPhrase(categoryPhrase, typedFilters), pois)
                    : undefined
                }
                position={position}
                mapCenter={areaCenter}
                onSelect={selectResult}
                onSuggestion={(suggestion) => changeInput({ text: suggestion })}
              />
            )}
          </QueryContent>
        ) : (
          <SearchSuggestions
            shortcuts={shortcuts}
            waypoints={waypoints ?? []}
            position={position}
            onSelect={selectResult}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  filters: { marginTop: -SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
