import type { Post } from '@naranhi/domain/community/post';
import { refusalToRespond } from '@naranhi/domain/community/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLike } from '../../hooks/usePosts';
import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';

export function LikeButton({ post, isPill }: { post: Post; isPill?: boolean }): ReactElement {
  const { t } = useWords();
  const isOnline = useIsOnline();
  const { isLiked, likeCount, toggle } = useLike(post);
  const ink = isLiked ? 'danger' : 'secondary';
  return (
    <Touchable
      aria-label={t(isLiked ? 'community.unlike' : 'community.like', { likes: likeCount })}
      disabled={!isOnline || refusalToRespond(post) !== null}
      onPress={toggle}
      style={[styles.button, isPill && styles.pill]}
    >
      <Icon name={isLiked ? 'heart' : 'heart-outline'} color={ink} />
      <Text step={isPill ? 'strong' : 'small'} color={ink}>
        {likeCount}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  pill: {
    gap: 8,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
  },
});
