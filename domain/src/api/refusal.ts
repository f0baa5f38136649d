import { accountRefusals } from '../accounts/refusals';
import { brokerageRefusals } from '../brokerage/refusals';
import { commonRefusals } from '../common/refusals';
import { communityRefusals } from '../community/refusals';
import { dealRefusals } from '../deals/refusals';
import { membershipRefusals } from '../membership/refusals';
import { moderationRefusals } from '../moderation/refusals';
import { offerRefusals } from '../offers/refusals';
import { requestRefusals } from '../requests/refusals';
import { uploadRefusals } from '../uploads/refusals';
import { verificationRefusals } from '../verification/refusals';

/** Every reason for which Naranhi says no. */
export const REFUSALS = {
  ...commonRefusals,
  ...accountRefusals,
  ...verificationRefusals,
  ...uploadRefusals,
  ...requestRefusals,
  ...offerRefusals,
  ...dealRefusals,
  ...brokerageRefusals,
  ...membershipRefusals,
  ...communityRefusals,
  ...moderationRefusals,
};

export type RefusalCode = keyof typeof REFUSALS;
type Values = Record<string, string | number>;

export interface Reason {
  code: RefusalCode;
  message: string;
  values?: Values;
}

/** Reasons by the path of their field, such as `aptFields.priceMin`. */
export type FieldReasons = Record<string, Reason>;

export interface RefusalBody extends Reason {
  fields?: FieldReasons;
}

export function reason(code: RefusalCode, values?: Values): Reason {
  const message = REFUSALS[code].message.replace(/{{(\w+)}}/g, (_, name: string) =>
    String(values?.[name]),
  );
  return { code, message, values };
}

/** Rules return a refusal, so that a screen can explain it. Actions throw it with `enforce`. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly values?: Values;
  readonly fields?: FieldReasons;

  constructor(code: RefusalCode, values?: Values, fields?: FieldReasons) {
    super(reason(code, values).message);
    this.code = code;
    this.status = REFUSALS[code].status;
    this.values = values;
    this.fields = fields;
  }

  static ofField(field: string, code: RefusalCode, values?: Values): Refusal {
    return new Refusal(code, values, { [field]: reason(code, values) });
  }

  /** Null when no field has anything wrong with it. */
  static ofFields(fields: FieldReasons): Refusal | null {
    return Object.keys(fields).length > 0 ? new Refusal('invalid_input', undefined, fields) : null;
  }

  toBody(): RefusalBody {
    return { code: this.code, message: this.message, values: this.values, fields: this.fields };
  }
}

export function enforce(refusal: Refusal | null): void {
  if (refusal) throw refusal;
}

export function found<Thing>(thing: Thing | null | undefined): Thing {
  if (thing === undefined || thing === null) throw new Refusal('not_found');
  return thing;
}
