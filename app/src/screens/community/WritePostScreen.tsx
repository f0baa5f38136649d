import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BLANK_POST, type PostValues, valuesOf } from '../../components/community/postValues';
import { PushedHeader } from '../../components/ui/Headers';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useEditPost, usePost, useWritePost } from '../../hooks/usePosts';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { PostForm } from './PostForm';

export function WritePostScreen({ route }: ScreenProps<'WritePost'>): ReactElement {
  const { t } = useWords();
  const { editId, topic = null, kind = null } = route.params;
  return (
    <Screen
      header={<PushedHeader title={t(editId ? 'community.edit.post' : 'community.newPost')} />}
    >
      {editId ? <EditedPost id={editId} /> : <NewPost initial={{ ...BLANK_POST, topic, kind }} />}
    </Screen>
  );
}

function NewPost({ initial }: { initial: PostValues }): ReactElement {
  const { t } = useWords();
  const writePost = useWritePost();
  const leave = useLeaveScreen();
  return (
    <PostForm
      initial={initial}
      draftKey="newPost"
      submitLabel={t('community.write.publish')}
      send={async (input, idempotencyKey) => {
        const { id } = await writePost(input, idempotencyKey);
        leave(StackActions.replace('Post', { id }));
      }}
    />
  );
}

function EditedPost({ id }: { id: string }): ReactElement {
  const { t } = useWords();
  const editPost = useEditPost();
  const leave = useLeaveScreen();
  return (
    <Loaded query={usePost(id)}>
      {(post) => (
        <PostForm
          initial={valuesOf(post)}
          draftKey={`editPost.${id}`}
          submitLabel={t('community.save')}
          send={(input) => editPost(id, input).then(() => leave(StackActions.pop()))}
        />
      )}
    </Loaded>
  );
}
