import { type Reason, REFUSALS } from '@naranhi/domain/api/refusal';
import type { Language } from '@naranhi/domain/common/language';
import { formatWon } from '@naranhi/domain/common/money';
import { readAlias } from '@naranhi/domain/offers/alias';
import { type District, DISTRICT_NAMES } from '@naranhi/domain/places/districts';
import i18next, { type TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';

import { Unreachable } from '../api/failures';
import { type DateWords, dateWords } from './dates';

/** Everything that is said differently in English and Korean. */
export interface Words extends DateWords {
  language: Language;
  t: TFunction;
  /** A line never ends inside it. */
  won(amount: number): string;
  alias(alias: string): string;
  district(district: District): string;
  /** A sentence for a refusal, a field's reason or anything that a call threw. */
  explain(failure: unknown): string;
}

export const NO_BREAK_SPACE = '\u00a0';

const made: Partial<Record<Language, Words>> = {};

export function useWords(): Words {
  const language = useSyncExternalStore(followLanguage, currentLanguage);
  return (made[language] ??= wordsIn(language));
}

function currentLanguage(): Language {
  return i18next.language === 'ko' ? 'ko' : 'en';
}

function followLanguage(onChange: () => void): () => void {
  i18next.on('languageChanged', onChange);
  return () => i18next.off('languageChanged', onChange);
}

function wordsIn(language: Language): Words {
  const t = i18next.getFixedT(language);
  const dates = dateWords(t, language);
  return {
    language,
    t,
    ...dates,
    won: (amount) => formatWon(amount, language).replaceAll(' ', NO_BREAK_SPACE),
    alias(alias) {
      const { word, number } = readAlias(alias);
      return `${t(`market.aliases.${word}`)} #${number}`;
    },
    district: (district) => (language === 'ko' ? district : DISTRICT_NAMES[district]),
    explain(failure) {
      if (failure instanceof Unreachable) return t(`common.unreachable.${failure.why}`);
      if (!isReason(failure)) return t('common.unexpected');
      const { code, values } = failure;
      const earliest = values?.earliest && dates.longDay(String(values.earliest));
      return t(`refusals.${code}`, { replace: { ...values, earliest } });
    },
  };
}

function isReason(failure: unknown): failure is Reason {
  return failure instanceof Object && 'code' in failure && String(failure.code) in REFUSALS;
}
