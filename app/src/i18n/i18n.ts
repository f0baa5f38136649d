// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { type Language, LANGUAGES } from '@naranhi/domain/common/language';
import i18next from 'i18next';
import { findBestLanguageTag } from 'react-native-localize';

import { usePhoneStore } from '../stores/phone.store';
import { type Texts, textsIn } from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

function languageInUse(): Language {
  const chosen = usePhoneStore.getState().language;
  return chosen ?? findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
}

export function startTranslating(): void {
  void i18next.init({
    lng: languageInUse(),
    fallbackLng: 'en',
    resources: { en: { translation: textsIn('en') }, ko: { translation: textsIn('ko') } },
    // React Native draws text as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  usePhoneStore.subscribe(() => {
    if (i18next.language !== languageInUse()) void i18next.changeLanguage(languageInUse());
  });
}
