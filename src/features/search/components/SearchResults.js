import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  EmptyState,
  PagedList,
  Skeleton,
  Text,
} from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { useOnline } from '../../../hooks/useOnline';
import { refreshTopics } from '../../../services/queryClient';
import { EventCard } from '../../events/components/EventCard';
import { rememberSearch } from '../store/useSearchStore';
import { ArtistSuggestions } from './ArtistSuggestions';
import { DiscoverySections } from './DiscoverySections';
import { RecentSearches } from './RecentSearches';

const refreshResultsAndSections = () => refreshTopics('events');

export const SearchResults = ({
  q,
  filters,
  results,
  showsRecent,
  onSearchFor,
  onRequestListing,
}) => {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const online = useOnline();
  const list = useRef(null);
  const isBrowsing = !q && !Object.values(filters).some(Boolean);

  useScrollToTop(list);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [q, filters]);

  const openEvent = useCallback(
    event => {
      Keyboard.dismiss();
      rememberSearch(q);
      navigation.navigate('EventDetail', { eventId: event.id });
    },
    [navigation, q],
  );

  const header = (
    <>
      {!online && results.data && (
        <Text variant="caption" color="secondary" style={styles.note}>
          {t('lastResults')}
        </Text>
      )}
      {!q && showsRecent && <RecentSearches onChoose={onSearchFor} />}
      {Boolean(q) && <ArtistSuggestions q={q} onChoose={onSearchFor} />}
      {isBrowsing && <DiscoverySections onOpenEvent={openEvent} />}
    </>
  );

  return (
    <PagedList
      ref={list}
      query={{ ...results, refetch: refreshResultsAndSections }}
      onScrollBeginDrag={Keyboard.dismiss}
      header={header}
      skeleton={<Skeleton height={122} />}
      renderItem={({ item }) => <EventCard event={item} onPress={openEvent} />}
      empty={
        <EmptyState
          style={styles.empty}
          title={t('noMatch')}
          message={t('noMatchHint')}
          action={{
            title: t('request.ask'),
            icon: 'paper-plane-outline',
            onPress: onRequestListing,
          }}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  note: { marginBottom: SPACING.s },
  empty: { paddingVertical: 0 },
});
