// SEAM
import type { Deal } from '@naranhi/domain/deals/deal';

export function DealCard(_props: { deal: Deal }): null {
  return null;
}
