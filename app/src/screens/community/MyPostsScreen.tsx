import type { ReactElement } from 'react';

import { PushedHeader } from '../../components/ui/Headers';
import { Screen } from '../../components/ui/Screen';
import { useMyPosts } from '../../hooks/usePosts';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { PostList } from './PostList';

export function MyPostsScreen({ navigation }: ScreenProps<'MyPosts'>): ReactElement {
  const { t } = useWords();
  const posts = useMyPosts();
  return (
    <Screen header={<PushedHeader title={t('community.myPosts')} />}>
      <PostList posts={posts} list="mine" onWrite={() => navigation.navigate('WritePost', {})} />
    </Screen>
  );
}
