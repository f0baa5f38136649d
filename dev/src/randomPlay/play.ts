import type { Role } from '@naranhi/domain/accounts/roles';
import type { Message } from '@naranhi/domain/chat/message';

import { type Dice, seededDice } from './dice';
import { addPlayer, type Player, type Venue } from './player';

/** A write that the server acknowledged. */
export interface Entry {
  id: string;
  by: Player;
  /** The status that a later acknowledged write ended it with. */
  endedAs?: string;
}

export interface RequestEntry extends Entry {
  category: 'phone' | 'apt_sell';
  version: number;
}

export interface OfferEntry extends Entry {
  to: Player;
}

export interface DealEntry extends Entry {
  offerer: Player;
  chatId: string;
  messages: Message[];
  caseId?: string;
}

/** Random people doing random things, and a ledger of what they were told had been done. */
export interface Play {
  dice: Dice;
  players: Player[];
  requests: RequestEntry[];
  offers: OfferEntry[];
  deals: DealEntry[];
  /** How many open requests a free user had, after each one that they posted. */
  freeOpenCounts: number[];
}

const TROUPE: Role[] = [
  ...Array<Role>(5).fill('consumer'),
  'agent',
  'phone_seller',
  'phone_seller',
  'staff',
];

export async function startPlay(venue: Venue, seed: number, troupes = 1): Promise<Play> {
  const roles = Array<Role[]>(troupes).fill(TROUPE).flat();
  const players = await Promise.all(roles.map((role) => addPlayer(venue, role)));
  return {
    dice: seededDice(seed),
    players,
    requests: [],
    offers: [],
    deals: [],
    freeOpenCounts: [],
  };
}

/** Those who still have an account, in any of these roles if some are named. */
export function playersOf({ players }: Play, ...roles: Role[]): Player[] {
  return players.filter((it) => !it.hasLeft && (roles.length === 0 || roles.includes(it.role)));
}

export function endPlay({ players }: Play): void {
  for (const { socket } of players) socket.close();
}
