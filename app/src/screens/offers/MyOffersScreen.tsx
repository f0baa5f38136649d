import type { OfferStatus } from '@naranhi/domain/offers/status';
import { type ReactElement, useState } from 'react';

import { NoOffersYet } from '../../components/offers/NoOffersYet';
import { SentOfferCard } from '../../components/offers/SentOfferCard';
import { Chips } from '../../components/ui/Chips';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedHeader } from '../../components/ui/Headers';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useNow } from '../../hooks/useNow';
import { useMyOffers } from '../../hooks/useOffers';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';

const CHIP_ORDER: OfferStatus[] = ['sent', 'selected', 'declined', 'withdrawn'];

export function MyOffersScreen({ route }: ScreenProps<'MyOffers'>): ReactElement {
  const { t } = useWords();
  const now = useNow();
  const [status, setStatus] = useState(route.params.status);
  const offers = useMyOffers(status);

  return (
    <Screen header={<PushedHeader title={t('offers.mine')} />}>
      <PagedList
        pages={offers}
        header={
          <Chips<typeof status>
            scrolls
            label={t('offers.mine')}
            choices={[
              { value: undefined, label: t('common.all') },
              ...CHIP_ORDER.map((value) => ({ value, label: t(`market.offerStatuses.${value}`) })),
            ]}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(offer) => <SentOfferCard offer={offer} now={now} />}
        empty={
          status ? (
            <EmptyState
              icon="send-outline"
              title={t(`offers.noneWith.${status}`)}
              action={{ label: t('offers.showAll'), onPress: () => setStatus(undefined) }}
            />
          ) : (
            <NoOffersYet />
          )
        }
      />
    </Screen>
  );
}
