import { brokerageApi } from '@naranhi/domain/brokerage/api';
import type { Move } from '@naranhi/domain/brokerage/moves';
import type { Item } from '@naranhi/domain/brokerage/progress';
import type { Deal } from '@naranhi/domain/deals/deal';
import type { AptFields } from '@naranhi/domain/requests/apartment';

import type { Person } from '../people';
import { offer, post, select } from './steps';
import type { Town } from './town';

export const FIRST_CHECKS: Item[] = ['viewing', 'registry_certificate', 'building_register'];

/** Gives the case's id. */
export async function handOver(client: Person, deal: Deal): Promise<string> {
  const { id } = await client.call(brokerageApi.handOver, { id: deal.id, body: {} });
  return id;
}

/** Within a day, the owner finds a neighbour at the asking price and hands the deal over. */
export async function openCase(
  town: Town,
  owner: Person,
  aptFields: AptFields,
): Promise<{ id: string; deal: Deal }> {
  const request = await post(owner, { category: 'apt_sell', aptFields });
  town.minutesLater(140);
  const { priceMax: priceKrw, monthlyRentKrw } = aptFields;
  const bid = await offer(await town.neighbour(), request, { priceKrw, monthlyRentKrw });
  town.minutesLater(200);
  const deal = await select(owner, bid);
  town.minutesLater(25);
  return { id: await handOver(owner, deal), deal };
}

export async function claim({ staff, minutesLater }: Town, id: string): Promise<void> {
  minutesLater(35);
  await staff.call(brokerageApi.claim, { id });
}

export async function tick(
  { staff, minutesLater }: Town,
  id: string,
  items: Item[],
): Promise<void> {
  for (const item of items) {
    minutesLater(10);
    await staff.call(brokerageApi.tick, { id, body: { item, isTicked: true } });
  }
}

export async function move({ staff }: Town, id: string, body: Move): Promise<void> {
  await staff.call(brokerageApi.move, { id, body });
}
