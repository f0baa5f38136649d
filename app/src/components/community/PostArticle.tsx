import type { Instant } from '@naranhi/domain/common/time';
import type { Post } from '@naranhi/domain/community/post';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Byline, whenWritten } from './Byline';
import { PhotoPager } from './PhotoPager';
import { PostBadges } from './PostBadges';

export function PostArticle({ post, now }: { post: Post; now: Instant }): ReactElement {
  const words = useWords();
  return (
    <Stack>
      {post.hidden && (
        <Notice icon="eye-off-outline">
          {words.t('community.hiddenBecause', { reason: post.hiddenReason })}
        </Notice>
      )}
      {post.photoUrls.length > 0 && <PhotoPager urls={post.photoUrls} />}
      <PostBadges post={post} />
      <Text selectable role="heading" step="section">
        {post.title}
      </Text>
      <Byline nickname={post.nickname} detail={whenWritten(post, now, words)} />
      <Text selectable style={styles.prose}>
        {post.body}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  prose: { fontSize: 15, lineHeight: 24 },
});
