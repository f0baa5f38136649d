import type { Instant } from '@naranhi/domain/common/time';
import type { OwnRequest } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { describeRequest } from '../../utils/describeRequest';
import { dotted } from '../../utils/dotted';
import { Button } from '../ui/Button';
import { IconDisc } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  request: OwnRequest;
  now: Instant;
  onClose(): unknown;
}

/** A request that holds a slot, with what closing it would give up. */
export function OpenRequestRow({ request, now, onClose }: Props): ReactElement {
  const words = useWords();
  const { t, span } = words;
  const { icon, title } = describeRequest(request, words);
  return (
    <Row gap={12}>
      <IconDisc tile name={icon} size={44} />
      <Stack grow gap={1}>
        <Text step="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text step="caption">
          {dotted(
            t('market.offers', { count: request.offerCount }),
            t('common.timeLeft', { span: span(now, request.expiresAt) }),
          )}
        </Text>
      </Stack>
      <Button
        needsNetwork
        look="secondary"
        size="small"
        label={t('membership.limit.close')}
        spokenLabel={t('membership.limit.closeNamed', { title })}
        onPress={onClose}
      />
    </Row>
  );
}
