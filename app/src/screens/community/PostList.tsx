import type { Instant } from '@naranhi/domain/common/time';
import type { Post } from '@naranhi/domain/community/post';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { PostCard } from '../../components/community/PostCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { useNow } from '../../hooks/useNow';
import type { Pages } from '../../hooks/usePages';
import { useWords } from '../../i18n/words';
import { LikeButton } from './LikeButton';

const EMPTY_ICONS = {
  feed: 'forum-outline',
  filtered: 'text-search',
  mine: 'pencil-outline',
} as const;

interface Props {
  posts: Pages<Post>;
  /** Which list this is, for what it says when it is empty. */
  list: keyof typeof EMPTY_ICONS;
  header?: ReactElement;
  onWrite(): void;
}

export function PostList({ posts, list, header, onWrite }: Props): ReactElement {
  const { t } = useWords();
  const now = useNow();
  return (
    <PagedList
      pages={posts}
      header={header}
      renderItem={(post) => <PostRow post={post} now={now} />}
      empty={
        <EmptyState
          icon={EMPTY_ICONS[list]}
          title={t(`community.empty.${list}.title`)}
          detail={t(`community.empty.${list}.detail`)}
          action={{
            label: t('community.writePost'),
            onPress: onWrite,
          }}
        />
      }
    />
  );
}

/** Memoised, so that a like redraws one post and not the whole feed. */
const PostRow = memo(function PostRow({ post, now }: { post: Post; now: Instant }): ReactElement {
  const navigation = useNavigation();
  return (
    <PostCard
      post={post}
      now={now}
      likeButton={<LikeButton post={post} />}
      onPress={() => navigation.navigate('Post', { id: post.id })}
    />
  );
});
