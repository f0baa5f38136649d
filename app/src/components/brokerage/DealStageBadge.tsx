// SEAM
import type { Deal } from '@naranhi/domain/deals/deal';

export function DealStageBadge(_props: { deal: Deal }): null {
  return null;
}
