import type { CaseEvent, HistoryEntry } from '@naranhi/domain/brokerage/history';
import { shownStage } from '@naranhi/domain/brokerage/stages';
import type { Method } from '@naranhi/domain/requests/apartment';

import type { Words } from '../../i18n/words';
import type { Tone } from '../../theme/colors';
import { describeTransaction, describeVisit } from '../../utils/describeCase';
import type { IconName } from '../ui/Icon';
import { STAGE_LOOKS } from './stageLooks';

interface Look {
  icon: IconName;
  tone: Tone;
}

const LOOKS: Record<Exclude<CaseEvent['kind'], 'reached'> | 'internal_note', Look> = {
  handed_over: { icon: 'shield-home-outline', tone: 'primary' },
  claimed: { icon: 'account-check-outline', tone: 'plain' },
  released: { icon: 'account-minus-outline', tone: 'plain' },
  taken_over: { icon: 'account-switch-outline', tone: 'plain' },
  stepped_back: { icon: 'undo', tone: 'danger' },
  planned: { icon: 'calendar-edit', tone: 'info' },
  visit_scheduled: { icon: 'calendar-clock', tone: 'info' },
  visit_held: { icon: 'home-search-outline', tone: 'info' },
  visit_called_off: { icon: 'calendar-remove', tone: 'ended' },
  ticked: { icon: 'check', tone: 'success' },
  unticked: { icon: 'undo', tone: 'plain' },
  note: { icon: 'note-text-outline', tone: 'plain' },
  internal_note: { icon: 'lock-outline', tone: 'accent' },
  party_left: { icon: 'account-off-outline', tone: 'danger' },
};

export function describeEntry(
  { event, isInternal }: HistoryEntry,
  method: Method,
  words: Words,
): Look & { title: string; detail?: string } {
  if (event.kind === 'reached') {
    const stage = shownStage(event.stage, method);
    const detail = event.signed && describeTransaction(event.signed, words);
    return { ...STAGE_LOOKS[stage], title: words.t(`brokerage.reached.${stage}`), detail };
  }
  const kind = event.kind === 'note' && isInternal ? 'internal_note' : event.kind;
  const title = words.t(`brokerage.events.${kind}`);
  return { ...LOOKS[kind], title, detail: detailOf(event, method, words) };
}

function detailOf(event: CaseEvent, method: Method, words: Words): string | undefined {
  const { t } = words;
  if ('at' in event) return describeVisit(event.at, words);
  if ('item' in event) return t(`brokerage.tasks.${event.item}.name`);
  if ('stage' in event) return t(`brokerage.stages.${shownStage(event.stage, method)}`);
  if (event.kind !== 'planned') return undefined;

  const date = event.date ? words.weekday(event.date) : t('common.none');
  return `${t(`brokerage.plans.${shownStage(event.step, method)}`)}: ${date}`;
}
