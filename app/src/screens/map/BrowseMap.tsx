// SEAM
import type { BrowseFilters } from '@naranhi/domain/requests/browse';

export function BrowseMap(_props: { filters: BrowseFilters }): null {
  return null;
}
