import type { Link } from '@naranhi/domain/notifications/notification';
import { type NavigationAction, type Route, StackActions } from '@react-navigation/native';

import type { Routes } from './routes';

const SCREENS: Record<Link['to'], keyof Routes> = {
  request: 'RequestDetail',
  listing: 'Listing',
  offer: 'OfferDetail',
  deal: 'DealRoom',
  case: 'Tracker',
  post: 'Post',
  membership: 'Membership',
  verification: 'Verification',
};

export function openLink({ to, ...params }: Link): NavigationAction {
  return StackActions.push(SCREENS[to], params);
}

export function isShownBy(route: Route<string> | undefined, link: Link): boolean {
  const shown: { id?: string } = route?.params ?? {};
  return route?.name === SCREENS[link.to] && (!('id' in link) || shown.id === link.id);
}
