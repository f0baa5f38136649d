import { forbidden, stale } from '../api/refusalKinds';

export const moderationRefusals = {
  cannot_report_own: forbidden('You cannot report something of your own.'),
  cannot_suspend_staff: forbidden('Staff and moderators cannot be suspended.'),

  already_reported: stale('You have already reported this.'),
  reports_already_resolved: stale('These reports have already been dealt with.'),
  already_suspended: stale('This account is already suspended.'),
};
