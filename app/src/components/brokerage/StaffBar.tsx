import type { CaseSummary } from '@naranhi/domain/brokerage/case';
import { refusalTo } from '@naranhi/domain/brokerage/lifeCycle';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { type ButtonAction, describeAction } from '../../utils/describeCase';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';

/** The first of these that is allowed gets the navy button. */
const MAIN_ACTIONS = ['claim', 'takeOver', 'advance'] as const;

interface Props {
  summary: CaseSummary;
  onStart(action: ButtonAction): unknown;
}

export function StaffBar({ summary, onStart }: Props): ReactElement {
  const words = useWords();
  const { staffAlias } = summary;
  const main = MAIN_ACTIONS.find((action) => !refusalTo(action, summary));

  return (
    <ActionBar>
      {main === 'takeOver' && staffAlias !== null && (
        <Notice icon="lock-outline">
          {words.t('brokerage.heldBy', { alias: words.alias(staffAlias) })}
        </Notice>
      )}
      <Row align="stretch">
        <Button
          grow={!main}
          look="secondary"
          icon="note-edit-outline"
          label={words.t('brokerage.noting.text')}
          spokenLabel={words.t('brokerage.actions.note')}
          onPress={() => onStart('note')}
        />
        {main && (
          <Button
            grow
            needsNetwork
            label={describeAction(main, summary, words)}
            onPress={() => onStart(main)}
          />
        )}
      </Row>
    </ActionBar>
  );
}
