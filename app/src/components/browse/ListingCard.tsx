// SEAM
import type { ListedRequest } from '@naranhi/domain/requests/request';
import type { ReactNode } from 'react';

export function ListingCard(_props: {
  listing: ListedRequest;
  onPress(): void;
  children?: ReactNode;
}): null {
  return null;
}
