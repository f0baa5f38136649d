// SEAM
import type { Deal } from '@naranhi/domain/deals/deal';

export function HandOverSection(_props: { deal: Deal }): null {
  return null;
}
