import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import { Button } from './Button';
import { OfflineBanner } from './OfflineBanner';
import { QueryPlaceholder } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

function PageFooter({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <View accessible role="progressbar" aria-label={t('state.loading')}>
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      </View>
    );
  }
  if (query.isFetchNextPageError) {
    return <Button variant="link" title={t('state.loadMore')} onPress={query.fetchNextPage} />;
  }
  return null;
}

/**
 * A virtualised list over an infinite query whose pages are `{items, nextCursor}`. It belongs in a
 * Screen with `isScrollable={false}`.
 * @param {object} props Other props, such as `renderItem`, go to FlatList.
 * @param {object} props.query The result of an RTK infinite query hook.
 * @param {import('react').ReactNode} [props.header]
 * @param {boolean} [props.isBannerFirst] Puts the offline banner above a tall `header`.
 * @param {import('react').ReactElement} props.empty Shown when the list has no items.
 * @param {import('react').ReactNode} [props.skeleton]
 */
export function PagedList({ query, header, isBannerFirst = false, empty, skeleton, ...listProps }) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(query.refetch);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
  const banner = pages ? <OfflineBanner /> : null;

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={items}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      windowSize={7}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {isBannerFirst ? banner : null}
          {header}
          {isBannerFirst ? null : banner}
        </View>
      }
      ListEmptyComponent={pages ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}
      ListFooterComponent={<PageFooter query={query} />}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md },
}));
