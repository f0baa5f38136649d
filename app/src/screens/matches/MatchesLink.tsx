// SEAM
import type { OwnRequest } from '@naranhi/domain/requests/request';

export function MatchesLink(_props: { request: OwnRequest }): null {
  return null;
}
