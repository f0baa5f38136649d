import { found, Refusal } from '@naranhi/domain/api/refusal';

import type { User } from '../accounts/users.repository';
import type { RequestRecord } from './requests.repository';

export function ownedBy<Request extends RequestRecord>(
  user: User,
  request: Request | undefined,
): Request {
  if (request && request.ownerId !== user.id) throw new Refusal('not_request_owner');
  return found(request);
}
