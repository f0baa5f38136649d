import { Refusal, type RefusalCode } from '../api/refusal';
import { isLive, LIVE_STAGES as LIVE, SIGNED_STAGES as SIGNED, type Stage, STEPS } from './stages';

/** `agent` is the selected agent, in whose place the platform acts. */
const PARTY_SEATS = ['client', 'otherParty', 'agent'] as const;
/** While nobody holds a case, every staff member is `anyStaff`. Then all but one are colleagues. */
const STAFF_SEATS = ['anyStaff', 'assignee', 'colleague'] as const;

/** What someone is to a case. */
export const SEATS = [...PARTY_SEATS, ...STAFF_SEATS] as const;
export type Seat = (typeof SEATS)[number];

export function isStaffSeat(seat: Seat): boolean {
  return STAFF_SEATS.some((staffSeat) => staffSeat === seat);
}

const ALWAYS: Stage[] = [...STEPS, 'cancelled'];

type StagesBySeat = Partial<Record<Seat, readonly Stage[]>>;

/** Who may do what, and at which stages. Anything that is not here is refused. */
const LIFE_CYCLE = {
  claim: { anyStaff: LIVE },
  takeOver: { colleague: LIVE },
  advance: { assignee: LIVE, anyStaff: LIVE },
  arrangeVisit: { assignee: LIVE },
  plan: { assignee: LIVE },
  tick: { assignee: STEPS },
  note: { assignee: ALWAYS, anyStaff: ALWAYS, colleague: ALWAYS },
  write: { assignee: STEPS, client: STEPS, otherParty: STEPS },
  stepBack: { assignee: SIGNED, anyStaff: SIGNED },
  release: { assignee: LIVE },
  cancel: { assignee: LIVE, anyStaff: LIVE, client: ['visit'] },
} satisfies Record<string, StagesBySeat>;

export type CaseAction = keyof typeof LIFE_CYCLE;

export interface Standing {
  stage: Stage;
  seat: Seat;
}

export function refusalTo(action: CaseAction, { stage, seat }: Standing): Refusal | null {
  const stagesBySeat: StagesBySeat = LIFE_CYCLE[action];
  const stages = stagesBySeat[seat];
  if (stages?.includes(stage)) return null;

  if (!stages && !isStaffSeat(seat)) return new Refusal('not_yours_to_do');
  if (!isLive(stage)) return new Refusal(stage === 'done' ? 'case_done' : 'case_cancelled');
  if (stages) return new Refusal(seat === 'client' ? 'contract_signed' : 'case_at_first_stage');
  if (seat === 'anyStaff') return new Refusal('case_unclaimed');
  if (seat === 'assignee') return new Refusal('case_already_yours');
  return new Refusal(action === 'claim' ? 'case_claimed' : 'not_assignee');
}

interface ActionOnOffer {
  action: CaseAction;
  /** Why its button is disabled. */
  refusal: Refusal | null;
}

const CHANGES_OF_HANDS: CaseAction[] = ['claim', 'takeOver', 'release'];
const WORTH_EXPLAINING: RefusalCode[] = ['case_unclaimed', 'not_assignee', 'contract_signed'];

/** What a screen shows: what may be done now, and what its viewer would look for in vain. */
export function actionsOnOffer(standing: Standing): ActionOnOffer[] {
  return (Object.keys(LIFE_CYCLE) as CaseAction[])
    .map((action) => ({ action, refusal: refusalTo(action, standing) }))
    .filter(
      ({ action, refusal }) =>
        !refusal || (WORTH_EXPLAINING.includes(refusal.code) && !CHANGES_OF_HANDS.includes(action)),
    );
}
