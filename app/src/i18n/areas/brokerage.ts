import { strings } from '../strings';
import { casework } from './brokerage/casework';
import { handOver } from './brokerage/handOver';
import { tasks } from './brokerage/tasks';
import { tracker } from './brokerage/tracker';

export const brokerage = strings({
  en: { ...handOver.en, ...tracker.en, ...casework.en, ...tasks.en },
  ko: { ...handOver.ko, ...tracker.ko, ...casework.ko, ...tasks.ko },
});
