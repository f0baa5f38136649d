import type { FeedFilters } from '@naranhi/domain/community/api';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { FeedChips } from '../../components/community/FeedChips';
import { SearchHeader } from '../../components/community/SearchHeader';
import { RootHeader } from '../../components/ui/Headers';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useFeed } from '../../hooks/usePosts';
import { useWords } from '../../i18n/words';
import { PostList } from './PostList';

export function CommunityScreen(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const [isSearching, setIsSearching] = useState(false);
  const [filters, setFilters] = useState<FeedFilters>({});

  function write(): void {
    navigation.navigate('WritePost', { topic: filters.topic, kind: filters.kind });
  }

  function endSearch(): void {
    setIsSearching(false);
    setFilters({ ...filters, search: undefined });
  }

  const header = isSearching ? (
    <SearchHeader onSearch={(search) => setFilters({ ...filters, search })} onClose={endSearch} />
  ) : (
    <RootHeader title={t('common.tabs.Community')}>
      <IconButton
        icon="magnify"
        tone="plain"
        label={t('community.search')}
        onPress={() => setIsSearching(true)}
      />
      <IconButton
        icon="pencil-outline"
        tone="primary"
        label={t('community.writePost')}
        onPress={write}
      />
    </RootHeader>
  );

  return (
    <Screen header={header}>
      <Feed
        // A new search starts from the top.
        key={filters.search}
        filters={filters}
        header={<FeedChips filters={filters} onChange={setFilters} />}
        onWrite={write}
      />
    </Screen>
  );
}

interface FeedProps {
  filters: FeedFilters;
  header: ReactElement;
  onWrite(): void;
}

/** Follows the posts by itself, so that a like redraws neither the header nor the chips. */
function Feed({ filters, ...props }: FeedProps): ReactElement {
  const posts = useFeed(filters);
  const isFiltered = Object.values(filters).some(Boolean);
  return <PostList posts={posts} list={isFiltered ? 'filtered' : 'feed'} {...props} />;
}
