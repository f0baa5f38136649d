import { type Language, LANGUAGES } from '@naranhi/domain/common/language';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { Sheet } from '../ui/Sheet';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Tick } from '../ui/Toggles';
import { Touchable } from '../ui/Touchable';

/** Each in its own language, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { ko: '한국어', en: 'English' };

interface Props {
  onChoose(language: Language): void;
  onClose(): void;
}

export function LanguageSheet({ onChoose, onClose }: Props): ReactElement {
  const { t, language: current } = useWords();

  function choose(language: Language): void {
    onChoose(language);
    onClose();
  }

  return (
    <Sheet title={t('profile.language')} onClose={onClose}>
      <Stack role="radiogroup" aria-label={t('profile.language')} gap={4}>
        {LANGUAGES.map((language) => (
          <Touchable
            key={language}
            role="radio"
            aria-checked={language === current}
            onPress={() => choose(language)}
          >
            <Row gap={12}>
              <Tick isOn={language === current} />
              <Text step="input">{LANGUAGE_NAMES[language]}</Text>
            </Row>
          </Touchable>
        ))}
      </Stack>
    </Sheet>
  );
}
