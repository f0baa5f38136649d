import type { BrowseFilters } from '@naranhi/domain/requests/browse';

import { createPersonalStore } from './persisted';

export const useBrowseStore = createPersonalStore<{ filters: BrowseFilters }>(
  { name: 'browse', version: 1 },
  { filters: {} },
);

export function setFilters(filters: BrowseFilters): void {
  useBrowseStore.setState({ filters });
}
