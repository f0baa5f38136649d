import type { QueueItem } from '@naranhi/domain/moderation/report';
import { type ReactElement, useState } from 'react';

import { useWords } from '../../i18n/words';
import { Button } from '../ui/Button';
import { NoteBox } from '../ui/Facts';
import { Stack } from '../ui/Stack';

const SHOWN_AT_FIRST = 3;

/** The reasons of the open reports or, with none left, the reason for which it was hidden. */
export function ReportReasons({ item }: { item: QueueItem }): ReactElement {
  const { reasons, content } = item;
  const { t } = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? reasons : reasons.slice(0, SHOWN_AT_FIRST);

  if (reasons.length === 0 && 'postId' in content && content.hiddenReason !== null) {
    return <NoteBox text={content.hiddenReason} />;
  }
  return (
    <Stack gap={6}>
      {shown.map(({ reason, count }) => (
        <NoteBox key={reason} text={count > 1 ? `${reason} × ${count}` : reason} />
      ))}
      {shown.length < reasons.length && (
        <Button
          look="plain"
          size="small"
          label={t('moderation.moreReasons', { count: reasons.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  );
}
