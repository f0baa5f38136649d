import { account } from '../accounts/account';
import { contactProof } from '../accounts/contact';
import { MARKET_ROLES } from '../accounts/roles';
import type { Endpoints } from '../api/endpoint';
import { activity, namesInput } from './profile';

export const profileApi = {
  activity: {
    method: 'get',
    path: '/me/activity',
    summary: 'Count my open requests and my offers',
    access: MARKET_ROLES,
    reply: activity,
  },
  rename: {
    method: 'patch',
    path: '/me',
    summary: 'Change my name or my community nickname',
    access: 'account',
    body: namesInput,
    reply: account,
  },
  changeContact: {
    method: 'post',
    path: '/me/contact',
    summary: 'Change my phone or e-mail address, with the code that was sent to the new one',
    access: 'account',
    body: contactProof,
    reply: account,
  },
  deleteAccount: {
    method: 'delete',
    path: '/me',
    summary: 'Delete my account. The other party to a deal keeps it',
    access: 'account',
  },
} as const satisfies Endpoints;
