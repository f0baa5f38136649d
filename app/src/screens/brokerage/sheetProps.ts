import type { CaseSummary } from '@naranhi/domain/brokerage/case';

/** What each sheet that works on a case takes. */
export interface CaseSheetProps {
  summary: CaseSummary;
  onClose(): void;
}
