import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { IconButton } from '../ui/IconButton';
import { Divider, Row, Stack } from '../ui/Stack';
import { TickRow } from '../ui/Toggles';

const CONSENTS = ['terms', 'privacy', 'contacts', 'age'] as const;
export type Consent = (typeof CONSENTS)[number];

export function coversAll(given: Consent[]): boolean {
  return CONSENTS.every((consent) => given.includes(consent));
}

interface Props {
  given: Consent[];
  onChange(given: Consent[]): void;
  onRead(page: 'terms' | 'privacy'): void;
}

export function Consents({ given, onChange, onRead }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Stack gap={4}>
      <TickRow
        label={t('signUp.agreeToAll')}
        isOn={coversAll(given)}
        onChange={(isOn) => onChange(isOn ? [...CONSENTS] : [])}
      />
      <Divider />
      {CONSENTS.map((consent) => (
        <Row key={consent} gap={0}>
          <Stack grow>
            <TickRow
              label={t(`signUp.consents.${consent}`)}
              isOn={given.includes(consent)}
              onChange={(isOn) =>
                onChange(isOn ? [...given, consent] : given.filter((it) => it !== consent))
              }
            />
          </Stack>
          {(consent === 'terms' || consent === 'privacy') && (
            <IconButton
              icon="chevron-right"
              label={t(`legal.titles.${consent}`)}
              onPress={() => onRead(consent)}
            />
          )}
        </Row>
      ))}
    </Stack>
  );
}
