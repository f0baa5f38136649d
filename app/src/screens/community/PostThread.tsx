import type { Comment, Post } from '@naranhi/domain/community/post';
import { refusalToRespond } from '@naranhi/domain/community/rules';
import { type ReactElement, useRef, useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { CommentList } from '../../components/community/CommentList';
import { PostArticle } from '../../components/community/PostArticle';
import { useContentStyle } from '../../components/ui/Body';
import { Divider } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useBusyPress } from '../../hooks/useBusyPress';
import { useNow } from '../../hooks/useNow';
import type { Pages } from '../../hooks/usePages';
import { useWords } from '../../i18n/words';
import { CommentComposer } from './CommentComposer';
import { PostActions } from './PostActions';
import { WritingMenu } from './WritingMenu';

interface Props {
  post: Post;
  comments: Pages<Comment>;
  onRefresh(): Promise<unknown>;
}

/** A post, its comments, and the box to add one. */
export function PostThread({ post, comments, onRefresh }: Props): ReactElement {
  const { t } = useWords();
  const now = useNow();
  const refresh = useBusyPress(onRefresh);
  const [menuFor, setMenuFor] = useState<Comment>();
  const scroller = useRef<ScrollView>(null);
  const awaitsOwnComment = useRef(false);
  const takesResponses = refusalToRespond(post) === null;

  function showOwnComment(): void {
    if (awaitsOwnComment.current) scroller.current?.scrollToEnd();
    awaitsOwnComment.current = false;
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        contentContainerStyle={useContentStyle(16)}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={showOwnComment}
        refreshControl={<RefreshControl refreshing={refresh.isBusy} onRefresh={refresh.press} />}
      >
        <PostArticle post={post} now={now} />
        {takesResponses && <PostActions post={post} />}
        <Divider />
        <Text role="heading" step="subhead">
          {t('community.comments', { count: post.commentCount })}
        </Text>
        <CommentList comments={comments} now={now} onOpenMenu={setMenuFor} />
      </ScrollView>
      {takesResponses && (
        <CommentComposer postId={post.id} onSent={() => (awaitsOwnComment.current = true)} />
      )}
      {menuFor && (
        <WritingMenu targetType="comment" writing={menuFor} onClose={() => setMenuFor(undefined)} />
      )}
    </>
  );
}
