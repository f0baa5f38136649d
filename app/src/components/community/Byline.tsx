import type { Instant } from '@naranhi/domain/common/time';
import type { Writing } from '@naranhi/domain/community/post';
import type { ReactElement, ReactNode } from 'react';

import { useWords, type Words } from '../../i18n/words';
import { dotted } from '../../utils/dotted';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Avatar } from './Avatar';

export const BYLINE_INDENT = 46;

interface Props {
  /** Null for a deleted account. */
  nickname: string | null;
  detail: string;
  /** What stands on the right. */
  children?: ReactNode;
}

/** Names someone as the community knows them. */
export function Byline({ nickname, detail, children }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Row gap={10}>
      <Avatar nickname={nickname} size={BYLINE_INDENT - 10} />
      <Stack grow gap={0}>
        <Text step="strong" color={nickname === null ? 'quiet' : 'heading'} numberOfLines={1}>
          {nickname ?? t('community.deletedUser')}
        </Text>
        <Text step="caption">{detail}</Text>
      </Stack>
      {children}
    </Row>
  );
}

export function whenWritten(writing: Writing, now: Instant, { t, ago }: Words): string {
  return dotted(ago(writing.createdAt, now), writing.isEdited && t('community.edited'));
}
