import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useBusyPress } from '../../hooks/useBusyPress';
import type { Pages } from '../../hooks/usePages';
import { useWords } from '../../i18n/words';
import { useContentStyle } from './Body';
import { Button } from './Button';
import { NotLoaded, StaleBanner } from './Loaded';
import { SkeletonCards, Spinner } from './Waiting';

interface Props<Item> {
  pages: Pages<Item>;
  renderItem(item: Item): ReactElement;
  /** An `EmptyState`. */
  empty: ReactElement;
  /** Scrolls with the list, and stays while it loads. */
  header?: ReactElement;
}

/** A screen's list of cards, with its loading and failed states, paging and pull to refresh. */
export function PagedList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { pages } = props;
  const refresh = useBusyPress(() => pages.refetch());
  const canLoadMore = pages.hasNextPage && !pages.isFetchingNextPage && !pages.isError;
  return (
    <>
      <StaleBanner query={pages} />
      <FlatList
        data={pages.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => props.renderItem(item)}
        ListHeaderComponent={props.header}
        ListEmptyComponent={
          pages.data ? props.empty : <NotLoaded query={pages} skeleton={<SkeletonCards />} />
        }
        ListFooterComponent={<NextPage pages={pages} />}
        onEndReached={() => canLoadMore && void pages.fetchNextPage()}
        refreshing={refresh.isBusy}
        onRefresh={refresh.press}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={useContentStyle(12)}
      />
    </>
  );
}

/** Ends a paged list. Use it alone where a list sits inside other scrolling content. */
export function NextPage({ pages }: { pages: Pages<unknown> }): ReactElement | null {
  const { t } = useWords();
  if (!pages.hasNextPage) return null;
  if (pages.isFetchingNextPage) return <Spinner />;
  return (
    <Button
      look="plain"
      size="pill"
      label={t('common.more')}
      onPress={() => pages.fetchNextPage()}
    />
  );
}
