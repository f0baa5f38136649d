import type { ReactElement } from 'react';

import type { Outbox } from '../../hooks/useOutbox';
import { useWords } from '../../i18n/words';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Bubble } from './Bubble';

/** The end of a thread: what the server has not confirmed. */
export function UnsentRows({ outbox }: { outbox: Outbox }): ReactElement {
  const { t } = useWords();
  return (
    <Stack>
      {outbox.waiting.map(({ isOnItsWay, ...message }) => (
        <Bubble isMine key={message.clientId} text={message.body}>
          {isOnItsWay ? (
            <Text step="caption">{t('deals.sending')}</Text>
          ) : (
            <Row gap={4}>
              <Icon name="alert-circle" size={16} color="danger" />
              <Text step="small" color="danger" aria-live="polite">
                {t('deals.notSent')}
              </Text>
              <IconButton
                icon="refresh"
                label={t('deals.resend', { body: message.body })}
                onPress={() => outbox.retry(message)}
              />
              <IconButton
                icon="trash-can-outline"
                label={t('deals.discard', { body: message.body })}
                onPress={() => outbox.discard(message)}
              />
            </Row>
          )}
        </Bubble>
      ))}
    </Stack>
  );
}
