import type { Instant } from '@naranhi/domain/common/time';
import type { Link, Notification } from '@naranhi/domain/notifications/notification';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { describeNotice } from '../../utils/describeNotice';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconDisc, type IconName } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const ICONS: Record<Link['to'], IconName> = {
  request: 'tag-multiple-outline',
  listing: 'text-box-search-outline',
  offer: 'send-outline',
  deal: 'handshake-outline',
  case: 'file-sign',
  post: 'forum-outline',
  membership: 'crown-outline',
  verification: 'check-decagram-outline',
};

interface Props {
  notification: Notification;
  isNew: boolean;
  now: Instant;
  onPress(): void;
}

export function NotificationCard({ notification, isNew, now, onPress }: Props): ReactElement {
  const words = useWords();
  const { title, body } = describeNotice(notification, words);
  return (
    <Card onPress={onPress}>
      <Row gap={12} align="flex-start">
        <IconDisc name={ICONS[notification.link.to]} tone={isNew ? 'waiting' : 'soft'} />
        <Stack grow gap={2}>
          <Row align="flex-start">
            <Text grow step="cardTitle">
              {title}
            </Text>
            {isNew && <Badge tone="accent" label={words.t('inbox.new')} />}
          </Row>
          <Text color="secondary">{body}</Text>
          <Text step="caption">{words.ago(notification.createdAt, now)}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
