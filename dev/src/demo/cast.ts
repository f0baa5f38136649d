import type { Role } from '@naranhi/domain/accounts/roles';
import type { Business } from '@naranhi/domain/verification/verification';
import type { User } from '@naranhi/server/accounts/users.repository';

/** Every person and business is invented. No carrier gives out numbers that start 010-0. */
export interface Character extends Partial<Pick<User, 'phone' | 'email' | 'providerCategory'>> {
  role: Role;
  displayName: string;
  business?: Business;
  /** What the side panel says of them. */
  shows?: string;
}

/** The test logins. */
export const CAST = {
  consumer: {
    role: 'consumer',
    displayName: '김민지',
    phone: '+821000000001',
    email: 'minji@example.com',
    shows: 'Consumer: offers to compare, a chat, a brokerage case',
  },
  seeker: {
    role: 'consumer',
    displayName: '박준호',
    phone: '+821000000002',
    shows: 'Flat seeker: matches and monthly-rent offers',
  },
  plusMember: {
    role: 'consumer',
    displayName: '이서연',
    phone: '+821000000003',
    shows: 'Plus member: four open requests, a finished case',
  },
  newcomer: {
    role: 'consumer',
    displayName: '정하늘',
    phone: '+821000000004',
    shows: 'New consumer: nothing yet',
  },
  agent: {
    role: 'agent',
    displayName: '한지훈',
    phone: '+821000000010',
    business: { businessName: '느티나무공인중개사사무소', registrationNumber: '11440-2018-00000' },
    shows: 'Estate agent: flats to browse, offers with every outcome',
  },
  phoneSeller: {
    role: 'phone_seller',
    displayName: '최도윤',
    phone: '+821000000011',
    business: { businessName: '도윤모바일', registrationNumber: '000-11-20417' },
    shows: 'Phone seller: a live offer, ten completed deals',
  },
  internetProvider: {
    role: 'provider',
    providerCategory: 'internet',
    displayName: '오세린',
    phone: '+821000000012',
    business: { businessName: '세린네트웍스', registrationNumber: '000-12-38150' },
    shows: 'Internet provider: requests to answer',
  },
  mover: {
    role: 'provider',
    providerCategory: 'moving',
    displayName: '강태식',
    phone: '+821000000013',
    business: { businessName: '반달곰이사', registrationNumber: '000-13-55902' },
    shows: 'Mover: the other side of 김민지’s chat',
  },
  pendingAgent: {
    role: 'agent',
    displayName: '윤가은',
    phone: '+821000000014',
    business: { businessName: '가은공인중개사사무소', registrationNumber: '11200-2026-00000' },
    shows: 'Agent whose licence awaits a decision',
  },
  rejectedSeller: {
    role: 'phone_seller',
    displayName: '임재혁',
    phone: '+821000000015',
    business: { businessName: '재혁텔레콤', registrationNumber: '000-15-71264' },
    shows: 'Phone seller who was rejected and can apply again',
  },
  staff: {
    role: 'staff',
    displayName: '송유진',
    phone: '+821000000020',
    shows: 'Staff: cases at every stage, Plus requests',
  },
  moderator: {
    role: 'moderator',
    displayName: '배현우',
    phone: '+821000000021',
    shows: 'Moderator: reports and a licence to check',
  },
} satisfies Record<string, Character>;

/** The professionals whose offers stand beside the cast's. */
export const RIVALS = {
  discountAgent: {
    role: 'agent',
    displayName: '문소희',
    business: { businessName: '까치집공인중개사사무소', registrationNumber: '11410-2023-00000' },
  },
  premiumAgent: {
    role: 'agent',
    displayName: '조성민',
    business: { businessName: '두루미부동산중개법인', registrationNumber: '11680-2012-00000' },
  },
  bargainSeller: {
    role: 'phone_seller',
    displayName: '신동하',
    business: { businessName: '동하통신', registrationNumber: '000-21-64038' },
  },
  cornerSeller: {
    role: 'phone_seller',
    displayName: '권나래',
    business: { businessName: '나래폰마트', registrationNumber: '000-22-19573' },
  },
  rivalInternetProvider: {
    role: 'provider',
    providerCategory: 'internet',
    displayName: '황인규',
    business: { businessName: '인규정보통신', registrationNumber: '000-23-80246' },
  },
  rivalMover: {
    role: 'provider',
    providerCategory: 'moving',
    displayName: '노영길',
    business: { businessName: '수달익스프레스', registrationNumber: '000-24-42791' },
  },
} satisfies Record<string, Character>;
