import type { Post } from '@naranhi/domain/community/post';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { device } from '../../config/runtime';
import { useWords } from '../../i18n/words';
import { ReportSheet } from '../moderation/ReportSheet';
import { LikeButton } from './LikeButton';

export function PostActions({ post }: { post: Post }): ReactElement {
  const { t } = useWords();
  const [isReporting, setIsReporting] = useState(false);

  function share(): Promise<void> {
    const message = [post.title, post.body, t('community.sharedFrom')].join('\n\n');
    return device().sharing.share({ title: post.title, message });
  }

  return (
    <Row wrap>
      <LikeButton isPill post={post} />
      <Button
        look="outlined"
        size="small"
        icon="share-variant-outline"
        label={t('community.share')}
        onPress={share}
      />
      {!post.isMine && (
        <Button
          look="outlined"
          size="small"
          icon="flag-outline"
          label={t('community.report')}
          onPress={() => setIsReporting(true)}
        />
      )}
      {isReporting && (
        <ReportSheet targetType="post" targetId={post.id} onClose={() => setIsReporting(false)} />
      )}
    </Row>
  );
}
