import type { Instant } from '@naranhi/domain/common/time';
import { COMPARED, isStanding } from '@naranhi/domain/comparing/ranking';
import type { Offer } from '@naranhi/domain/offers/offer';
import { refusalToEdit, refusalUnlessOpen } from '@naranhi/domain/requests/lifeCycle';
import type { OwnRequest } from '@naranhi/domain/requests/request';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionBar } from '../../components/ui/ActionBar';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Stack';
import { useWords, type Words } from '../../i18n/words';
import { DealRoomButton } from './DealRoomButton';

interface Props {
  request: OwnRequest;
  offers: Offer[];
  tickedIds: string[];
  now: Instant;
  onCloseRequest(): void;
}

/** The bar under a request, which holds whatever its owner would do next. */
export function RequestActions({
  request,
  offers,
  tickedIds,
  now,
  onCloseRequest,
}: Props): ReactElement {
  const words = useWords();
  const { t, explain } = words;
  const navigation = useNavigation();
  const { id, dealId } = request;

  if (dealId) {
    return (
      <ActionBar>
        <DealRoomButton dealId={dealId} />
      </ActionBar>
    );
  }

  const whyEnded = refusalUnlessOpen(request, now);
  if (whyEnded) {
    return (
      <ActionBar>
        <Notice>{explain(whyEnded)}</Notice>
        <Button
          icon="refresh"
          label={t('requestDetail.repost')}
          onPress={() => navigation.navigate('RepostRequest', { id })}
        />
      </ActionBar>
    );
  }

  const standing = offers.filter(isStanding);
  if (standing.length >= COMPARED.min) {
    return (
      <ActionBar>
        <Button
          icon="compare-horizontal"
          label={compareLabel(tickedIds.length, standing.length, words)}
          disabled={tickedIds.length === 1}
          onPress={() => navigation.navigate('Compare', { requestId: id, offerIds: tickedIds })}
        />
      </ActionBar>
    );
  }

  const [onlyOffer] = standing;
  const whyNotEdit = refusalToEdit(request, now);
  return (
    <ActionBar>
      {whyNotEdit && <Notice icon="pencil-off-outline">{explain(whyNotEdit)}</Notice>}
      <Row gap={12}>
        <Button
          grow
          look="secondary"
          label={t('market.closing.confirm')}
          onPress={onCloseRequest}
        />
        {onlyOffer ? (
          <Button
            grow
            label={t('requestDetail.viewOffer')}
            onPress={() => navigation.navigate('OfferDetail', { id: onlyOffer.id })}
          />
        ) : (
          <Button
            grow
            label={t('requestDetail.edit')}
            onPress={() => navigation.navigate('EditRequest', { id })}
          />
        )}
      </Row>
    </ActionBar>
  );
}

function compareLabel(tickedCount: number, offerCount: number, { t }: Words): string {
  if (tickedCount === 1) return t('requestDetail.tickAnother');
  if (tickedCount > 1) return t('requestDetail.compare', { count: tickedCount });
  if (offerCount <= COMPARED.atFirst) return t('requestDetail.compare', { count: offerCount });
  return t('requestDetail.compareBest', { count: COMPARED.atFirst });
}
