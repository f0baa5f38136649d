import type { Instant } from '@naranhi/domain/common/time';
import type { Comment } from '@naranhi/domain/community/post';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Pages } from '../../hooks/usePages';
import { useWords } from '../../i18n/words';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { NotLoaded } from '../ui/Loaded';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Byline, BYLINE_INDENT, whenWritten } from './Byline';

interface Props {
  comments: Pages<Comment>;
  now: Instant;
  onOpenMenu(comment: Comment): void;
}

/** Reads from the oldest to the newest, so further pages are added at the top. */
export function CommentList({ comments, ...rowProps }: Props): ReactElement {
  const { t } = useWords();
  if (!comments.data) return <NotLoaded query={comments} />;
  return (
    <Stack gap={16}>
      {comments.hasNextPage && (
        <Button
          look="secondary"
          size="small"
          label={t('community.earlierComments')}
          onPress={() => comments.fetchNextPage({ throwOnError: true })}
        />
      )}
      {[...comments.data].reverse().map((comment) => (
        <CommentRow key={comment.id} comment={comment} {...rowProps} />
      ))}
    </Stack>
  );
}

function CommentRow(props: Omit<Props, 'comments'> & { comment: Comment }): ReactElement {
  const { comment } = props;
  const words = useWords();
  const { t } = words;
  const nickname = comment.nickname ?? t('community.deletedUser');
  return (
    <Stack gap={2}>
      <Byline nickname={comment.nickname} detail={whenWritten(comment, props.now, words)}>
        {comment.isByPostAuthor && <Badge tone="info" label={t('community.postAuthor')} />}
        <IconButton
          icon="dots-vertical"
          label={t('community.commentOptions', { nickname })}
          onPress={() => props.onOpenMenu(comment)}
        />
      </Byline>
      <Stack gap={4} style={styles.words}>
        <Text selectable>{comment.body}</Text>
        {comment.hidden && (
          <Text step="caption" color="danger">
            {t('community.hiddenBecause', { reason: comment.hiddenReason })}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: { paddingLeft: BYLINE_INDENT },
});
