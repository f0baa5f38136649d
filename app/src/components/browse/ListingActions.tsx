import type { Instant } from '@naranhi/domain/common/time';
import { offerStatusAt } from '@naranhi/domain/offers/lifeCycle';
import { refusalUnlessOpen } from '@naranhi/domain/requests/lifeCycle';
import type { ListedRequest } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { OfferStatusBadge } from '../requests/StatusBadges';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  listing: ListedRequest;
  now: Instant;
  onSendOffer(): void;
  onViewOffer(id: string): void;
}

export function ListingActions({ listing, now, onSendOffer, onViewOffer }: Props): ReactElement {
  const { t, explain } = useWords();
  const { myOffer } = listing;

  if (myOffer) {
    return (
      <ActionBar>
        <Row spread>
          <Text step="strong">{t('browse.myOffer')}</Text>
          <OfferStatusBadge status={offerStatusAt(myOffer, listing, now)} />
        </Row>
        <Button label={t('offers.viewMine')} onPress={() => onViewOffer(myOffer.id)} />
      </ActionBar>
    );
  }

  // A professional who is not yet approved may go on, and write a draft while they wait.
  const refusal = refusalUnlessOpen(listing, now);
  return (
    <ActionBar>
      {refusal && <Notice>{explain(refusal)}</Notice>}
      <Button
        icon="send-outline"
        label={t('offers.send')}
        disabled={refusal !== null}
        onPress={onSendOffer}
      />
    </ActionBar>
  );
}
