import { cleanText } from '@genchi/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header, IconButton, Screen } from '../../../components/common';
import { GUTTER, SPACING } from '../../../constants/theme';
import { useRestored } from '../../../store/createStoredStore';
import { NoticesButton } from '../../notices/components/NoticesButton';
import { FilterChips } from '../components/FilterChips';
import { FilterSheet } from '../components/FilterSheet';
import { ListingRequestSheet } from '../components/ListingRequestSheet';
import { SearchBox } from '../components/SearchBox';
import { SearchResults } from '../components/SearchResults';
import { useEventSearch } from '../hooks/useEventSearch';
import { rememberSearch, useSearchStore } from '../store/useSearchStore';

const EventSearch = () => {
  const { t } = useTranslation('search');
  const { keyword, filters, setFilters, results } = useEventSearch();
  const [sheet, setSheet] = useState(null);
  const [hasUsedBox, setUsedBox] = useState(false);
  const closeSheet = () => setSheet(null);

  const searchFor = text => {
    keyword.commit(text);
    rememberSearch(cleanText(text));
  };

  return (
    <>
      <View style={styles.controls}>
        <View style={styles.row}>
          <SearchBox
            text={keyword.text}
            busy={results.isPlaceholderData && results.isFetching}
            onType={keyword.type}
            onSubmit={searchFor}
            onFocus={() => setUsedBox(true)}
          />
          <IconButton
            icon="options-outline"
            label={t('filters')}
            badge={
              [filters.area, filters.category, filters.from].filter(Boolean)
                .length
            }
            onPress={() => setSheet('filters')}
          />
        </View>
        <FilterChips filters={filters} onChange={setFilters} />
      </View>
      <SearchResults
        q={keyword.q}
        filters={filters}
        results={results}
        showsRecent={hasUsedBox}
        onSearchFor={searchFor}
        onRequestListing={() => setSheet('request')}
      />
      <FilterSheet
        visible={sheet === 'filters'}
        filters={filters}
        onChange={setFilters}
        onClose={closeSheet}
      />
      <ListingRequestSheet
        visible={sheet === 'request'}
        q={keyword.q}
        filters={filters}
        onClose={closeSheet}
      />
    </>
  );
};

export const SearchScreen = () => {
  const { t } = useTranslation('search');
  const isRestored = useRestored(useSearchStore);
  return (
    <Screen
      header={<Header large title={t('title')} right={<NoticesButton />} />}
    >
      {isRestored && <EventSearch />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.s,
    paddingHorizontal: GUTTER.list,
    paddingVertical: SPACING.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
});
