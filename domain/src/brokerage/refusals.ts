import { forbidden, invalid, stale } from '../api/refusalKinds';

export const brokerageRefusals = {
  not_an_apartment_deal: forbidden('The platform brokers apartment deals only.'),
  not_yours_to_do: forbidden('You cannot do this on this case.'),
  not_assignee: forbidden('Another staff member holds this case. Take it over to work on it.'),
  contract_signed: forbidden('The contract is signed, so only staff can cancel. Write to them.'),

  already_handed_over: stale('This deal is already with the platform’s brokerage.'),
  quote_changed: stale('The fee has changed. Check the new quote.'),
  case_moved: stale('This case has already moved to another stage.'),
  case_done: stale('This case is done.'),
  case_cancelled: stale('This case has been cancelled.'),
  case_at_first_stage: stale('This case is at its first stage.'),
  case_unclaimed: stale('Claim this case to work on it.'),
  case_claimed: stale('Another staff member has already claimed this case.'),
  case_already_yours: stale('This case is already yours.'),
  visit_not_scheduled: stale('This visit is no longer scheduled.'),
  visit_still_ahead: stale('This visit is on a later day.'),
  too_many_visits: stale('At most {{max}} visits can be scheduled at once.'),

  not_one_stage: invalid('A case moves one stage at a time.'),
  date_in_future: invalid('Choose today or an earlier date.'),
  date_before_previous_stage: invalid('Choose {{earliest}} or later, the previous stage’s date.'),
  time_in_past: invalid('Choose a time that is still ahead.'),
};
