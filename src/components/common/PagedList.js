import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useTheme } from '../../hooks/useTheme';
import { Banner } from './Banner';
import { hasContent, QueryFallback } from './QueryView';

// FlashList would otherwise hold its place, and hide a row added at the top.
const SHOW_NEW_ROWS = { disabled: true };

const idOf = item => item.id;

const Gap = () => <View style={styles.gap} />;

/** A FlashList over `usePagedQuery`, with pull to refresh and every state. `items` overrides the query's own. */
export const PagedList = ({
  query,
  items,
  header,
  empty,
  skeleton,
  ...props
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const online = useOnline();
  const refreshControl = useRefreshControl(query.refetch);
  const { hasNextPage, isFetching, isFetchingNextPage, isError } = query;
  const loaded = hasContent(query);
  const rows = loaded ? (items ?? query.data.items) : [];
  const isBlank = rows.length === 0 && !header;

  const loadMore = async () => {
    // Asking for a page during a refresh would cancel the refresh.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <>
      {loaded && online && isError && !isFetching && (
        <Banner
          strip
          role="alert"
          text={t('stale')}
          action={{
            title: t('retry'),
            onPress: query.isFetchNextPageError ? loadMore : query.refetch,
          }}
        />
      )}
      <FlashList
        data={rows}
        keyExtractor={idOf}
        refreshControl={refreshControl}
        onEndReached={hasNextPage ? loadMore : undefined}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        contentContainerStyle={[styles.content, isBlank && styles.blank]}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={header}
        ListEmptyComponent={
          loaded ? empty : <QueryFallback query={query} skeleton={skeleton} />
        }
        ListFooterComponent={
          isFetchingNextPage ? (
            <ActivityIndicator
              aria-label={t('loading')}
              color={colors.accent}
              style={styles.more}
            />
          ) : null
        }
        {...props}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: GUTTER.list,
    paddingTop: SPACING.s,
    paddingBottom: SPACING.l,
  },
  // Gives an empty or failed state the whole page to centre itself in.
  blank: { flexGrow: 1 },
  gap: { height: 12 },
  more: { padding: SPACING.m },
});
