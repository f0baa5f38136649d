import type { Instant } from '@naranhi/domain/common/time';
import { offerStatusAt, refusalUnlessLive } from '@naranhi/domain/offers/lifeCycle';
import type { OfferDetail } from '@naranhi/domain/offers/offer';
import { statusAt } from '@naranhi/domain/requests/lifeCycle';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionBar } from '../../components/ui/ActionBar';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Notice } from '../../components/ui/Notice';
import { useWithdrawOffer } from '../../hooks/useOffers';
import { useWords } from '../../i18n/words';
import { DealRoomButton } from './DealRoomButton';
import { SelectSheet } from './SelectSheet';

interface Props {
  offer: OfferDetail;
  now: Instant;
}

export function OwnerActions({ offer, now }: Props): ReactElement {
  const { t, explain } = useWords();
  const [isSelecting, setIsSelecting] = useState(false);
  const { request, deal } = offer;
  const refusal = refusalUnlessLive(offer, request, now);

  return (
    <>
      <ActionBar>
        {deal ? (
          <DealRoomButton dealId={deal.id} />
        ) : (
          <>
            <Notice icon={refusal ? undefined : 'lock-outline'}>
              {refusal ? explain(refusal) : t('requestDetail.offer.contactsLater')}
            </Notice>
            <Button
              label={t('requestDetail.offer.select')}
              disabled={refusal !== null}
              onPress={() => setIsSelecting(true)}
            />
          </>
        )}
      </ActionBar>
      {isSelecting && (
        <SelectSheet request={request} offer={offer} onClose={() => setIsSelecting(false)} />
      )}
    </>
  );
}

export function SenderActions({ offer, now }: Props): ReactElement {
  const { t, alias } = useWords();
  const navigation = useNavigation();
  const withdrawOffer = useWithdrawOffer();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const { id, request, deal } = offer;
  const status = offerStatusAt(offer, request, now);

  return (
    <>
      <ActionBar>
        <Notice>
          {t(`requestDetail.offer.outcomes.${status}`, { alias: alias(offer.alias) })}
        </Notice>
        {deal && <DealRoomButton dealId={deal.id} />}
        {status === 'sent' && (
          <Button
            look="destructive"
            label={t('requestDetail.offer.withdraw')}
            onPress={() => setIsWithdrawing(true)}
          />
        )}
        {status === 'withdrawn' && statusAt(request, now) === 'open' && (
          <Button
            label={t('requestDetail.offer.sendNew')}
            onPress={() =>
              navigation.navigate('SendOffer', { requestId: request.id, replacesId: id })
            }
          />
        )}
      </ActionBar>
      {isWithdrawing && (
        <ConfirmDialog
          isDestructive
          icon="undo-variant"
          title={t('requestDetail.offer.withdrawing.title')}
          detail={t('requestDetail.offer.withdrawing.detail')}
          confirmLabel={t('requestDetail.offer.withdrawing.confirm')}
          dismissLabel={t('requestDetail.offer.withdrawing.dismiss')}
          onConfirm={() => withdrawOffer(id)}
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </>
  );
}
