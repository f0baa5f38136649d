import { isApartment } from '@naranhi/domain/requests/request';
import { type ReactElement, useState } from 'react';

import { ListingActions } from '../../components/browse/ListingActions';
import { OwnerRow } from '../../components/browse/OwnerRow';
import { PlaceMap } from '../../components/places/PlaceMap';
import { RequestFacts } from '../../components/requests/RequestFacts';
import { RequestHero } from '../../components/requests/RequestHero';
import { Body } from '../../components/ui/Body';
import { Card } from '../../components/ui/Card';
import { PushedHeader } from '../../components/ui/Headers';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useListing } from '../../hooks/useListings';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { ReportSheet } from '../moderation/ReportSheet';

export function ListingScreen({ navigation, route }: ScreenProps<'Listing'>): ReactElement {
  const { t } = useWords();
  const { id } = route.params;
  const now = useNow();
  const query = useListing(id);
  const [isReporting, setIsReporting] = useState(false);

  const header = (
    <PushedHeader title={t('browse.request')}>
      {query.data && (
        <IconButton
          icon="flag-outline"
          label={t('browse.report')}
          onPress={() => setIsReporting(true)}
        />
      )}
    </PushedHeader>
  );

  return (
    <Screen header={header}>
      <Loaded query={query}>
        {(listing) => (
          <>
            <Body onRefresh={query.refetch}>
              <RequestHero request={listing} now={now} />
              <OwnerRow listing={listing} now={now} />
              <Card look="flat">
                <RequestFacts request={listing} />
              </Card>
              {isApartment(listing) && <PlaceMap place={listing.aptFields} />}
              <Notice icon="lock-outline">{t('browse.sealed')}</Notice>
            </Body>
            <ListingActions
              listing={listing}
              now={now}
              onSendOffer={() => navigation.navigate('SendOffer', { requestId: id })}
              onViewOffer={(offerId) => navigation.navigate('OfferDetail', { id: offerId })}
            />
          </>
        )}
      </Loaded>
      {isReporting && (
        <ReportSheet targetType="request" targetId={id} onClose={() => setIsReporting(false)} />
      )}
    </Screen>
  );
}
