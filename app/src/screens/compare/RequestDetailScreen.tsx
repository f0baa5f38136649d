import { statusAt } from '@naranhi/domain/requests/lifeCycle';
import { type ReactElement, useState } from 'react';

import { CloseRequestDialog } from '../../components/requests/CloseRequestDialog';
import { RequestFacts } from '../../components/requests/RequestFacts';
import { PushedHeader } from '../../components/ui/Headers';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { usePrefetchMatchCount } from '../../hooks/useMatches';
import { useNow } from '../../hooks/useNow';
import { useReceivedOffers } from '../../hooks/useReceivedOffers';
import { useCloseRequest, useOwnRequest } from '../../hooks/useRequests';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { both } from '../../utils/loading';
import { OfferList } from './OfferList';
import { RequestMenu } from './RequestMenu';

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>): ReactElement {
  const { id } = route.params;
  const { t } = useWords();
  const now = useNow();
  const ownRequest = useOwnRequest(id);
  const received = useReceivedOffers(id);
  const query = both(ownRequest, received);
  usePrefetchMatchCount(id);
  const closeRequest = useCloseRequest();
  const [overlay, setOverlay] = useState<'terms' | 'menu' | 'closing' | null>(null);
  const dismiss = (): void => setOverlay(null);
  const askToClose = (): void => setOverlay('closing');

  const category = ownRequest.data?.category;
  const isOpen = ownRequest.data && statusAt(ownRequest.data, now) === 'open';
  const header = (
    <PushedHeader title={category ? t(`market.categories.${category}`) : t('requestDetail.title')}>
      {isOpen && received.data && (
        <IconButton
          icon="dots-vertical"
          label={t('requestDetail.menu')}
          onPress={() => setOverlay('menu')}
        />
      )}
    </PushedHeader>
  );

  return (
    <Screen header={header}>
      <Loaded key={id} query={query}>
        {([request, offers]) => (
          <>
            <OfferList
              request={request}
              offers={offers}
              isFromCache={!received.isFetchedAfterMount}
              now={now}
              onShowTerms={() => setOverlay('terms')}
              onRefresh={query.refetch}
              onCloseRequest={askToClose}
            />
            {overlay === 'terms' && (
              <Sheet title={t('requestDetail.allTerms')} onClose={dismiss}>
                <RequestFacts request={request} />
              </Sheet>
            )}
            {overlay === 'menu' && (
              <RequestMenu
                request={request}
                now={now}
                onCloseRequest={askToClose}
                onClose={dismiss}
              />
            )}
            {overlay === 'closing' && (
              <CloseRequestDialog
                request={request}
                onConfirm={() => closeRequest(id)}
                onClose={dismiss}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
