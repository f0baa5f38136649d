import { isMarketRole } from '@naranhi/domain/accounts/roles';
import type { OfferTerms } from '@naranhi/domain/offers/offer';
import type { ReactElement } from 'react';

import { PushedHeader } from '../../components/ui/Headers';
import { Loaded, NotLoaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useAccount, useSettings } from '../../hooks/useAccount';
import { useListing } from '../../hooks/useListings';
import { useOffer } from '../../hooks/useOffers';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { both } from '../../utils/loading';
import { OfferForm } from './OfferForm';

export function SendOfferScreen({ route }: ScreenProps<'SendOffer'>): ReactElement {
  const { t } = useWords();
  const { requestId, replacesId } = route.params;
  return (
    <Screen header={<PushedHeader title={t('offers.send')} />}>
      {replacesId ? <Replacement offerId={replacesId} /> : <NewOffer requestId={requestId} />}
    </Screen>
  );
}

/** This is reached from the withdrawn offer's own screen, so its terms are in the cache. */
function Replacement({ offerId }: { offerId: string }): ReactElement {
  const withdrawn = useOffer(offerId);
  if (!withdrawn.data) return <NotLoaded query={withdrawn} />;
  return <NewOffer requestId={withdrawn.data.requestId} startingTerms={withdrawn.data} />;
}

function NewOffer(props: { requestId: string; startingTerms?: OfferTerms }): ReactElement {
  const listing = useListing(props.requestId);
  const rules = both(useAccount(), useSettings());
  return (
    <Loaded query={both(listing, rules)}>
      {([request, [sender, settings]]) =>
        isMarketRole(sender.role) && (
          <OfferForm
            sender={{ ...sender, role: sender.role }}
            request={request}
            settings={settings}
            startingTerms={props.startingTerms}
          />
        )
      }
    </Loaded>
  );
}
