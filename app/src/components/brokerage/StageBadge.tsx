import { shownStage, type Stage } from '@naranhi/domain/brokerage/stages';
import type { Method } from '@naranhi/domain/requests/apartment';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { Badge } from '../ui/Badge';
import { STAGE_LOOKS } from './stageLooks';

export function StageBadge({ stage, method }: { stage: Stage; method: Method }): ReactElement {
  const shown = shownStage(stage, method);
  return <Badge tone={STAGE_LOOKS[shown].tone} label={useWords().t(`brokerage.stages.${shown}`)} />;
}
