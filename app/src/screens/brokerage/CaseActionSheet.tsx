import type { BrokerageCase } from '@naranhi/domain/brokerage/case';
import { isSigned } from '@naranhi/domain/brokerage/progress';
import { stepBefore } from '@naranhi/domain/brokerage/stages';
import { type ReactElement, useState } from 'react';

import { ReasonSheet } from '../../components/form/ReasonSheet';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useMoveCase, useReleaseCase, useTakeOverCase } from '../../hooks/useBrokerage';
import { useWords } from '../../i18n/words';
import { describeAction, type SheetAction } from '../../utils/describeCase';
import { AdvanceSheet } from './AdvanceSheet';
import { NoteSheet } from './NoteSheet';
import { PlanSheet } from './PlanSheet';
import { VisitSheet } from './VisitSheet';

interface Props {
  action: SheetAction;
  brokerageCase: BrokerageCase;
  onClose(): void;
}

/** Asks for whatever an action needs, and carries it out. */
export function CaseActionSheet(props: Props): ReactElement {
  const { action, onClose } = props;
  const words = useWords();
  const { t } = words;
  const moveCase = useMoveCase();
  const releaseCase = useReleaseCase();
  const takeOverCase = useTakeOverCase();
  // The case as it was on opening. If it moves meanwhile, a move is refused instead of made twice.
  const [summary] = useState(props.brokerageCase);
  const { id, stage: from } = summary;

  const label = describeAction(action, summary, words);
  const frame = { title: label, confirmLabel: label, onClose };
  const draftKey = `case.${id}.${action}`;

  switch (action) {
    case 'advance':
      return <AdvanceSheet summary={summary} quote={summary.quote} onClose={onClose} />;
    case 'arrangeVisit':
      return <VisitSheet summary={summary} onClose={onClose} />;
    case 'plan':
      return <PlanSheet summary={summary} onClose={onClose} />;
    case 'note':
      return <NoteSheet summary={summary} onClose={onClose} />;
    case 'takeOver':
      return (
        <ReasonSheet
          {...frame}
          detail={t('brokerage.asking.takeOver')}
          draftKey={draftKey}
          onConfirm={(reason) => takeOverCase(id, reason)}
        />
      );
    case 'release':
      return (
        <ConfirmDialog
          icon="account-minus-outline"
          title={t('brokerage.releasing.title')}
          detail={t('brokerage.releasing.detail')}
          confirmLabel={t('brokerage.releasing.confirm')}
          dismissLabel={t('brokerage.keep')}
          onConfirm={() => releaseCase(id)}
          onClose={onClose}
        />
      );
    case 'stepBack':
      return (
        <ReasonSheet
          {...frame}
          detail={t(from === 'contract' ? 'brokerage.asking.unsign' : 'brokerage.asking.stepBack')}
          draftKey={draftKey}
          onConfirm={(reason) => moveCase(id, { from, to: stepBefore(from) ?? from, reason })}
        />
      );
    case 'cancel':
      return summary.seat === 'client' ? (
        <ConfirmDialog
          {...frame}
          isDestructive
          icon="cancel"
          detail={t('brokerage.asking.cancelOwn')}
          dismissLabel={t('brokerage.keep')}
          onConfirm={() => moveCase(id, { from, to: 'cancelled' })}
        />
      ) : (
        <ReasonSheet
          {...frame}
          isDestructive
          detail={t(
            isSigned(summary) ? 'brokerage.asking.cancelSigned' : 'brokerage.asking.cancel',
          )}
          draftKey={draftKey}
          onConfirm={(reason) => moveCase(id, { from, to: 'cancelled', reason })}
        />
      );
  }
}
