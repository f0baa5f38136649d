import type { Post } from '@naranhi/domain/community/post';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Stack';

const TOPIC_ICONS = { apartment: 'office-building-outline', phone: 'cellphone' } as const;
const KIND_TONES = { review: 'waiting', info: 'info' } as const;

export function PostBadges({ post }: { post: Post }): ReactElement {
  const { t } = useWords();
  return (
    <Row wrap gap={6}>
      {post.hidden && <HiddenBadge />}
      <Badge icon={TOPIC_ICONS[post.topic]} label={t(`community.topics.${post.topic}`)} />
      {post.isDealReview ? (
        <Badge tone="success" icon="check-decagram" label={t('community.dealReview')} />
      ) : (
        <Badge tone={KIND_TONES[post.kind]} label={t(`community.kinds.${post.kind}`)} />
      )}
    </Row>
  );
}

export function HiddenBadge(): ReactElement {
  return <Badge tone="danger" icon="eye-off-outline" label={useWords().t('community.hidden')} />;
}
