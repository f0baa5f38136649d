import { offerStatusAt } from '@naranhi/domain/offers/lifeCycle';
import type { OfferDetail } from '@naranhi/domain/offers/offer';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { FactList } from '../../components/compare/FactList';
import { OfferFigures } from '../../components/compare/OfferFigures';
import { OfferHero } from '../../components/compare/OfferHero';
import { SenderCard } from '../../components/compare/SenderCard';
import { FACT_NAMES } from '../../components/compare/wording/fact';
import { offerFacts } from '../../components/compare/wording/offerFacts';
import { Body } from '../../components/ui/Body';
import { Card } from '../../components/ui/Card';
import { PushedHeader, SectionHead } from '../../components/ui/Headers';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useNow } from '../../hooks/useNow';
import { useOffer } from '../../hooks/useOffers';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { ReportSheet } from '../moderation/ReportSheet';
import { OwnerActions, SenderActions } from './OfferActions';

/** One offer in full, for the owner who received it or for its sender. */
export function OfferDetailScreen({ route }: ScreenProps<'OfferDetail'>): ReactElement {
  const { id } = route.params;
  const { t } = useWords();
  const query = useOffer(id);
  const [isReporting, setIsReporting] = useState(false);

  const isMine = query.data?.isMine;
  const header = (
    <PushedHeader title={t(isMine ? 'requestDetail.offer.myTitle' : 'requestDetail.offer.title')}>
      {isMine === false && (
        <IconButton
          icon="flag-outline"
          label={t('requestDetail.offer.report')}
          onPress={() => setIsReporting(true)}
        />
      )}
    </PushedHeader>
  );

  return (
    <Screen header={header}>
      <Loaded query={query}>
        {(offer) => <Details offer={offer} onRefresh={query.refetch} />}
      </Loaded>
      {isReporting && (
        <ReportSheet targetType="offer" targetId={id} onClose={() => setIsReporting(false)} />
      )}
    </Screen>
  );
}

interface DetailsProps {
  offer: OfferDetail;
  onRefresh(): Promise<unknown>;
}

function Details({ offer, onRefresh }: DetailsProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const now = useNow();
  const { request, isMine } = offer;
  const facts = offerFacts(request, offer, words);
  // The other figures are already shown with their arithmetic.
  const termNames = FACT_NAMES.filter((name) => name === 'commission' || !facts[name]?.figure);

  function openRequest(): void {
    navigation.navigate(isMine ? 'Listing' : 'RequestDetail', { id: request.id }, { pop: true });
  }

  return (
    <>
      <Body onRefresh={onRefresh}>
        <OfferHero offer={offer} onOpenRequest={openRequest} />
        <SenderCard offer={offer} status={offerStatusAt(offer, request, now)} now={now} />
        <OfferFigures
          request={request}
          offererRole={offer.offererRole}
          terms={offer}
          viewer={isMine ? 'offerer' : 'owner'}
        />
        {termNames.some((name) => facts[name]) && (
          <>
            <SectionHead title={t('requestDetail.offer.terms')} />
            <Card look="flat">
              <FactList facts={facts} names={termNames} />
            </Card>
          </>
        )}
      </Body>
      {isMine ? (
        <SenderActions offer={offer} now={now} />
      ) : (
        <OwnerActions offer={offer} now={now} />
      )}
    </>
  );
}
