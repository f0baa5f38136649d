import { refusalUnlessLive } from '@naranhi/domain/offers/lifeCycle';
import type { Offer } from '@naranhi/domain/offers/offer';
import type { RequestSummary } from '@naranhi/domain/requests/request';
import { StackActions } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { FactList } from '../../components/compare/FactList';
import { Points } from '../../components/compare/Points';
import { MAIN_AMOUNTS } from '../../components/compare/wording/fact';
import { offerFacts } from '../../components/compare/wording/offerFacts';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Sheet } from '../../components/ui/Sheet';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useSelectOffer } from '../../hooks/useDeals';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../i18n/words';
import { describeRequest } from '../../utils/describeRequest';

interface Props {
  request: RequestSummary;
  offer: Offer;
  /** The deposit rate at which the owner was comparing. */
  ratePct?: number;
  onClose(): void;
}

/** Says what selecting does, or why this offer cannot be selected, and leads to the deal room. */
export function SelectSheet({ request, offer, ratePct, onClose }: Props): ReactElement {
  const words = useWords();
  const { t, explain } = words;
  const leave = useLeaveScreen();
  const now = useNow();
  const isOnline = useIsOnline();
  const selectOffer = useSelectOffer();
  const [failure, setFailure] = useState<unknown>();

  async function select(): Promise<void> {
    try {
      const deal = await selectOffer(offer.id);
      onClose();
      leave(StackActions.replace('DealRoom', { id: deal.id }));
    } catch (error) {
      setFailure(error);
    }
  }

  const alias = words.alias(offer.alias);
  const othersCount = request.offerCount - 1;
  // After a lost reply the offer is selected already, and selecting it again gives its deal.
  const refusal = offer.status === 'selected' ? null : refusalUnlessLive(offer, request, now);
  if (refusal) {
    return (
      <Sheet title={t('requestDetail.selecting.refusedTitle', { alias })} onClose={onClose}>
        <Notice isFailure>{explain(refusal)}</Notice>
        <Button look="secondary" label={t('requestDetail.selecting.dismiss')} onPress={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t('requestDetail.selecting.title', { alias })} onClose={onClose}>
      <Card look="flat">
        <Text step="strong">{describeRequest(request, words).title}</Text>
        <FactList facts={offerFacts(request, offer, words, ratePct)} names={MAIN_AMOUNTS} />
      </Card>
      <Points
        points={[
          { icon: 'lock-open-variant-outline', text: t('requestDetail.selecting.revealed') },
          {
            icon: 'close-circle-outline',
            text: t('requestDetail.selecting.declined', { count: othersCount }),
          },
          { icon: 'file-document-outline', text: t('requestDetail.selecting.noContract') },
        ]}
      />
      <Stack gap={8}>
        {!isOnline && <Notice icon="cloud-off-outline">{t('common.offlineAction')}</Notice>}
        {isOnline && failure !== undefined && <Notice isFailure>{explain(failure)}</Notice>}
        <Button needsNetwork label={t('requestDetail.selecting.confirm')} onPress={select} />
        <Button
          look="plain"
          label={t(`requestDetail.selecting.${othersCount > 0 ? 'dismiss' : 'wait'}`)}
          onPress={onClose}
        />
      </Stack>
    </Sheet>
  );
}
