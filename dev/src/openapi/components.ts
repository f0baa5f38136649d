import { account } from '@naranhi/domain/accounts/account';
import { contactProof } from '@naranhi/domain/accounts/contact';
import { tokens } from '@naranhi/domain/accounts/session';
import { REFUSALS } from '@naranhi/domain/api/refusal';
import { brokerageCase } from '@naranhi/domain/brokerage/case';
import { stage } from '@naranhi/domain/brokerage/stages';
import { caseMessage } from '@naranhi/domain/brokerage/thread';
import { message } from '@naranhi/domain/chat/message';
import { reasonInput } from '@naranhi/domain/common/text';
import { comment, post, postInput } from '@naranhi/domain/community/post';
import { deal } from '@naranhi/domain/deals/deal';
import { queueItem, targetWithReason } from '@naranhi/domain/moderation/report';
import { notification } from '@naranhi/domain/notifications/notification';
import { offerDetail, pricedTerms } from '@naranhi/domain/offers/offer';
import { district } from '@naranhi/domain/places/districts';
import {
  listedRequest,
  ownRequest,
  requestInput,
  requestSummary,
  requestTerms,
} from '@naranhi/domain/requests/request';
import { verification } from '@naranhi/domain/verification/verification';
import { z } from 'zod';

const refusalCode = z.enum(Object.keys(REFUSALS));
const reason = z.object({
  code: refusalCode,
  message: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export const refusal = z.object({
  error: reason.extend({ fields: z.record(z.string(), reason).optional() }),
});

/**
 * The schemas that are written once and referred to by name. A field with a default is optional
 * going in and always there coming out, so only a schema with none may be in both lists.
 */
export const NAMED_SCHEMAS: Record<'input' | 'output', Record<string, z.ZodType>> = {
  input: {
    ContactProof: contactProof,
    District: district,
    PostInput: postInput,
    ReasonInput: reasonInput,
    RequestInput: requestInput,
    Stage: stage,
    TargetWithReason: targetWithReason,
  },
  output: {
    Account: account,
    BrokerageCase: brokerageCase,
    CaseMessage: caseMessage,
    Comment: comment,
    Deal: deal,
    District: district,
    ListedRequest: listedRequest,
    Message: message,
    ModerationItem: queueItem,
    Notification: notification,
    OfferDetail: offerDetail,
    OfferTerms: pricedTerms,
    OwnRequest: ownRequest,
    Post: post,
    RefusalCode: refusalCode,
    RequestSummary: requestSummary,
    RequestTerms: requestTerms,
    Stage: stage,
    Tokens: tokens,
    Verification: verification,
  },
};
