import { type Instant, seoulDay } from '@naranhi/domain/common/time';
import { memo, type ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { Badge } from '../ui/Badge';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Bubble } from './Bubble';

interface Props {
  body: string;
  isMine: boolean;
  sentAt: Instant;
  /** Of the message above this one. A new day gets a divider. */
  previousSentAt?: Instant;
}

export const MessageRow = memo(function MessageRow(props: Props): ReactElement {
  const { weekday, time } = useWords();
  const day = seoulDay(props.sentAt);
  const startsDay = !props.previousSentAt || seoulDay(props.previousSentAt) !== day;
  return (
    <Stack>
      {startsDay && (
        <Stack align="center">
          <Badge tone="ended" label={weekday(day)} />
        </Stack>
      )}
      <Bubble text={props.body} isMine={props.isMine}>
        <Text step="caption">{time(props.sentAt)}</Text>
      </Bubble>
    </Stack>
  );
});
