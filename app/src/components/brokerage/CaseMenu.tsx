import type { CaseSummary } from '@naranhi/domain/brokerage/case';
import { actionsOnOffer } from '@naranhi/domain/brokerage/lifeCycle';
import { type ReactElement, useState } from 'react';

import { useWords } from '../../i18n/words';
import { describeAction, type SheetAction } from '../../utils/describeCase';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';

const ROWS: { action: SheetAction; icon: IconName }[] = [
  { action: 'arrangeVisit', icon: 'calendar-clock' },
  { action: 'plan', icon: 'calendar-edit' },
  { action: 'advance', icon: 'arrow-right' },
  { action: 'stepBack', icon: 'undo' },
  { action: 'release', icon: 'account-minus-outline' },
  { action: 'cancel', icon: 'cancel' },
];

interface Props {
  summary: CaseSummary;
  onStart(action: SheetAction): void;
}

/** Lists what the life cycle offers this viewer. A disabled row says why it is. */
export function CaseMenu({ summary, onStart }: Props): ReactElement | null {
  const words = useWords();
  const [isOpen, setIsOpen] = useState(false);
  const offers = actionsOnOffer(summary);
  const rows = ROWS.flatMap((row) => {
    const offer = offers.find(({ action }) => action === row.action);
    return offer ? [{ ...row, refusal: offer.refusal }] : [];
  });
  if (rows.length === 0) return null;

  function choose(action: SheetAction): void {
    setIsOpen(false);
    onStart(action);
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={words.t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={words.t('brokerage.menu')} onClose={() => setIsOpen(false)}>
          <Stack gap={0}>
            {rows.map(({ action, icon, refusal }) => (
              <MenuRow
                key={action}
                icon={icon}
                label={describeAction(action, summary, words)}
                detail={refusal ? words.explain(refusal) : undefined}
                disabled={refusal !== null}
                isDestructive={action === 'cancel'}
                onPress={() => choose(action)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
