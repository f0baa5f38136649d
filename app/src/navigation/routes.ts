import type { ContactInput } from '@naranhi/domain/accounts/contact';
import type { PostKind, Topic } from '@naranhi/domain/community/post';
import type { Side } from '@naranhi/domain/deals/deal';
import type { OfferStatus } from '@naranhi/domain/offers/status';
import type { Category } from '@naranhi/domain/requests/request';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Browse: undefined;
  Console: undefined;
  Community: undefined;
  Profile: undefined;
};

export type Routes = {
  SignIn: undefined;
  Code: { contact: ContactInput; resendAfterSeconds: number };
  SignUp: undefined;
  Legal: { page: 'terms' | 'privacy' | 'credits' };

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Inbox: undefined;

  NewRequest: { category?: Category };
  EditRequest: { id: string };
  RepostRequest: { id: string };
  MyRequests: { state?: 'open' | 'past' };
  /** One of the user's own requests, with its offers. */
  RequestDetail: { id: string };
  Compare: { requestId: string; offerIds: string[] };
  Matches: { requestId: string };

  /** Someone else's request. */
  Listing: { id: string };
  SendOffer: { requestId: string; replacesId?: string };
  OfferDetail: { id: string };
  MyOffers: { status?: OfferStatus };

  MyDeals: undefined;
  DealRoom: { id: string };
  Tracker: { id: string };
  CaseThread: { id: string; side: Side };
  Membership: undefined;

  Post: { id: string };
  WritePost: { editId?: string; topic?: Topic; kind?: PostKind };
  MyPosts: undefined;
  BlockedAuthors: undefined;

  Verification: undefined;
  EditProfile: undefined;
  ChangeContact: { kind: 'phone' | 'email' };
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is given its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends Routes {}
  }
}
