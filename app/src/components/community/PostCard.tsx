import type { Instant } from '@naranhi/domain/common/time';
import type { Post } from '@naranhi/domain/community/post';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { radius } from '../../theme/shape';
import { Photo } from '../photos/Photo';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Divider, Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Byline, whenWritten } from './Byline';
import { PostBadges } from './PostBadges';

interface Props {
  post: Post;
  now: Instant;
  likeButton: ReactNode;
  onPress(): void;
}

export function PostCard({ post, now, likeButton, onPress }: Props): ReactElement {
  const words = useWords();
  const [cover, ...otherPhotos] = post.photoUrls;

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress}>
        {cover !== undefined && <Photo url={cover} size="thumbnail" style={styles.cover} />}
        {otherPhotos.length > 0 && (
          <Row aria-hidden style={styles.photoCount}>
            <Badge tone="primary" icon="image-multiple-outline" label={`+${otherPhotos.length}`} />
          </Row>
        )}
        <Stack gap={8} style={styles.summary}>
          <PostBadges post={post} />
          <Text step="subhead" numberOfLines={2}>
            {post.title}
          </Text>
          <Text color="secondary" numberOfLines={2}>
            {post.body.replace(/\s+/g, ' ')}
          </Text>
        </Stack>
      </Touchable>
      <Stack gap={8} style={styles.footer}>
        <Divider />
        <Byline nickname={post.nickname} detail={whenWritten(post, now, words)}>
          <Row gap={4}>
            {likeButton}
            <Touchable
              aria-label={words.t('community.comments', { count: post.commentCount })}
              onPress={onPress}
              style={styles.comments}
            >
              <Icon name="comment-outline" color="secondary" />
              <Text aria-hidden step="small">
                {post.commentCount}
              </Text>
            </Touchable>
          </Row>
        </Byline>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  cover: {
    aspectRatio: 16 / 10,
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  photoCount: { position: 'absolute', top: 12, right: 12 },
  summary: { padding: 16, paddingBottom: 12 },
  footer: { paddingHorizontal: 16, paddingBottom: 8 },
  comments: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
