import { accountsApi } from '@naranhi/domain/accounts/api';
import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { chatApi } from '@naranhi/domain/chat/api';
import { blocksApi, commentsApi, postsApi } from '@naranhi/domain/community/api';
import { dealsApi } from '@naranhi/domain/deals/api';
import { mapApi } from '@naranhi/domain/map/api';
import { matchesApi } from '@naranhi/domain/matches/api';
import { membershipApi } from '@naranhi/domain/membership/api';
import { moderationApi } from '@naranhi/domain/moderation/api';
import { notificationsApi } from '@naranhi/domain/notifications/api';
import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import { settingsApi } from '@naranhi/domain/settings/api';
import { verificationApi } from '@naranhi/domain/verification/api';

import { LONG } from './extremes';

const tab = (name) => (phone, t) => phone.tap(t(`common.tabs.${name}`), 'tab');
const segment = (key) => (phone, t) => phone.tap(t(key), 'tab');
const button = (key, values) => (phone, t) => phone.tap(new RegExp(t(key, values)));
const card = (text) => (phone) => phone.tap(new RegExp(text));

const inProfile = (key) => [tab('Profile'), button(key)];
const toListing = [tab('Browse'), card(LONG.region)];
const toTracker = [card(LONG.letFlat), button('brokerage.tracker')];

/**
 * Every screen of a signed-in user, by who opens it in the market of `fillWithExtremes`.
 * `way` is the taps that lead there, and `waitsFor` the call that fills it, if it makes one.
 */
export const SCREENS = {
  newcomer: [{ name: 'sign-up', way: [], waitsFor: accountsApi.me }],
  consumer: [
    { name: 'home', way: [], waitsFor: requestsApi.mine },
    {
      name: 'inbox',
      way: [button('inbox.title')],
      waitsFor: notificationsApi.list,
      startsEmpty: true,
    },
    { name: 'new-request', way: [button('market.categories.internet')] },
    { name: 'edit-request', way: [card(LONG.region), button('requestDetail.edit')] },
    { name: 'repost-request', way: [card(LONG.phoneModel), button('requestDetail.repost')] },
    {
      name: 'my-requests',
      way: inProfile('home.myRequests'),
      waitsFor: requestsApi.mine,
      startsEmpty: true,
    },
    { name: 'request-detail', way: [card(LONG.flatOnSale)], waitsFor: offersApi.received },
    {
      name: 'compare',
      way: [card(LONG.flatOnSale), button('requestDetail.compare', { count: 2 })],
      readsFontScale: true,
    },
    {
      name: 'matches',
      way: [card(LONG.flatOnSale), button('matches.apt_sell.title')],
      waitsFor: matchesApi.list,
    },
    {
      name: 'my-deals',
      way: inProfile('deals.mine'),
      waitsFor: dealsApi.mine,
      startsEmpty: true,
    },
    { name: 'deal-room', way: [card(LONG.letFlat)], waitsFor: chatApi.messages },
    { name: 'tracker', way: toTracker, waitsFor: brokerageApi.read },
    {
      name: 'case-thread',
      way: [...toTracker, button('brokerage.thread.open')],
      waitsFor: brokerageApi.messages,
    },
    { name: 'membership', way: [button('membership.title')], waitsFor: settingsApi.read },
    { name: 'feed', way: [tab('Community')], waitsFor: postsApi.feed, startsEmpty: true },
    { name: 'post', way: [tab('Community'), card(LONG.postTitle)], waitsFor: commentsApi.list },
    { name: 'write-post', way: [tab('Community'), button('community.writePost')] },
    {
      name: 'my-posts',
      way: inProfile('community.myPosts'),
      waitsFor: postsApi.mine,
      startsEmpty: true,
    },
    {
      name: 'blocked-authors',
      way: inProfile('community.blocks.list'),
      waitsFor: blocksApi.list,
      startsEmpty: true,
    },
    { name: 'profile', way: [tab('Profile')], waitsFor: accountsApi.me },
    { name: 'edit-profile', way: inProfile('profile.names') },
    { name: 'change-contact', way: inProfile('signIn.email') },
    { name: 'delete-account', way: inProfile('profile.deletion.title') },
    { name: 'legal', way: inProfile('legal.titles.terms') },
  ],
  agent: [
    { name: 'professional-home', way: [], waitsFor: offersApi.mine },
    { name: 'browse', way: [tab('Browse')], waitsFor: requestsApi.browse, startsEmpty: true },
    {
      name: 'browse-map',
      way: [tab('Browse'), segment('browse.views.map')],
      waitsFor: mapApi.pins,
    },
    { name: 'listing', way: toListing, waitsFor: requestsApi.read },
    { name: 'send-offer', way: [...toListing, button('offers.send')], waitsFor: settingsApi.read },
    { name: 'offer-detail', way: [card(LONG.letFlat)], waitsFor: offersApi.read },
    {
      name: 'my-offers',
      way: inProfile('profile.myOffers'),
      waitsFor: offersApi.mine,
      startsEmpty: true,
    },
  ],
  applicant: [
    { name: 'verification', way: inProfile('verification.title'), waitsFor: verificationApi.mine },
  ],
  staff: [
    { name: 'console-brokerage', way: [], waitsFor: brokerageApi.queue, startsEmpty: true },
    {
      name: 'console-membership',
      way: [segment('common.queues.membership')],
      waitsFor: membershipApi.queue,
    },
  ],
  moderator: [
    { name: 'console-verification', way: [], waitsFor: verificationApi.queue, startsEmpty: true },
    {
      name: 'console-reports',
      way: [segment('common.queues.reports')],
      waitsFor: moderationApi.reported,
      startsEmpty: true,
    },
  ],
};
