import { seoulDay } from '@naranhi/domain/common/time';
import type { HistoryEntry } from '@naranhi/domain/membership/membership';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import type { Tone } from '../../theme/colors';
import { dotted } from '../../utils/dotted';
import { NoteBox } from '../ui/Facts';
import { IconDisc, type IconName } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const MARKS: Record<HistoryEntry['kind'], { name: IconName; tone: Tone }> = {
  requested: { name: 'send-outline', tone: 'info' },
  withdrawn: { name: 'undo-variant', tone: 'ended' },
  granted: { name: 'crown', tone: 'waiting' },
  renewed: { name: 'autorenew', tone: 'waiting' },
  declined: { name: 'close', tone: 'danger' },
  left: { name: 'logout', tone: 'ended' },
  revoked: { name: 'cancel', tone: 'ended' },
  lapsed: { name: 'calendar-end', tone: 'ended' },
};

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t, day, longDay } = useWords();
  return (
    <Stack gap={8}>
      <Row gap={12}>
        <IconDisc {...MARKS[entry.kind]} />
        <Stack grow gap={0}>
          <Text step="strong">{t(`membership.history.kinds.${entry.kind}`)}</Text>
          {'months' in entry && (
            <Text step="caption">
              {dotted(
                t('common.months', { count: entry.months }),
                'plusUntil' in entry &&
                  t('membership.until', { date: longDay(seoulDay(entry.plusUntil)) }),
              )}
            </Text>
          )}
        </Stack>
        <Text step="caption">{day(seoulDay(entry.createdAt))}</Text>
      </Row>
      {entry.kind === 'declined' && <NoteBox text={entry.reason} />}
    </Stack>
  );
}
