import type { Role } from '@naranhi/domain/accounts/roles';
import type { User } from '@naranhi/server/accounts/users.repository';

export interface DemoAccount extends Partial<User> {
  role: Role;
  displayName: string;
  phone: string;
  /** What the side panel says of them. */
  part: string;
}

/** The test logins. No carrier gives out numbers that start 010-0. */
export const CAST = {
  minji: { role: 'consumer', displayName: '김민지', phone: '+821000000001', part: 'Consumer' },
  seller: {
    role: 'phone_seller',
    displayName: '최도윤',
    phone: '+821000000011',
    part: 'Phone seller',
  },
} satisfies Record<string, DemoAccount>;
