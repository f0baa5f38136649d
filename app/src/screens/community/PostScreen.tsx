import { StackActions } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { PushedHeader } from '../../components/ui/Headers';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useComments } from '../../hooks/useComments';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { usePost } from '../../hooks/usePosts';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { both, isWithheld } from '../../utils/loading';
import { PostThread } from './PostThread';
import { WritingMenu } from './WritingMenu';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactElement {
  const { t } = useWords();
  const leave = useLeaveScreen();
  const post = usePost(route.params.id);
  const comments = useComments(route.params.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const header = (
    <PushedHeader title={t('moderation.targets.post')}>
      {post.data && !isWithheld(post) && (
        <IconButton
          icon="dots-vertical"
          label={t('community.postOptions')}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
    </PushedHeader>
  );

  return (
    <Screen hasComposer header={header}>
      <Loaded query={post}>
        {(data) => (
          <PostThread post={data} comments={comments} onRefresh={both(post, comments).refetch} />
        )}
      </Loaded>
      {isMenuOpen && post.data && (
        <WritingMenu
          targetType="post"
          writing={post.data}
          onGone={() => leave(StackActions.pop())}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
