import { renderHook } from '@testing-library/react-native';

import { startTranslating } from '../../src/i18n/i18n';
import { useWords } from '../../src/i18n/words';
import { chooseLanguage } from '../../src/stores/phone.store';

test('a line cannot end at the space in a Korean amount', () => {
  chooseLanguage('ko');
  startTranslating();

  const { won } = renderHook(useWords).result.current;

  expect(won(1_250_000_000)).toBe('12억\u00a05,000만원');
});
