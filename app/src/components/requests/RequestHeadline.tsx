import type { RequestTerms } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { describeRequest } from '../../utils/describeRequest';
import { IconDisc } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  request: RequestTerms;
  /** Shown in place of the request's own price. */
  price?: string;
}

/** The tile and the three lines with which any card names a request. */
export function RequestHeadline({ request, price: givenPrice }: Props): ReactElement {
  const { icon, title, detail, price: ownPrice } = describeRequest(request, useWords());
  const price = givenPrice ?? ownPrice;
  return (
    <Row gap={12}>
      <IconDisc tile name={icon} size={52} />
      <Stack grow gap={1}>
        <Text step="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        {detail !== '' && (
          <Text step="caption" numberOfLines={2}>
            {detail}
          </Text>
        )}
        {price !== undefined && (
          <Text step="strong" color="accentText">
            {price}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
