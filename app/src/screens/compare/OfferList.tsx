import type { Instant } from '@naranhi/domain/common/time';
import { COMPARED } from '@naranhi/domain/comparing/ranking';
import { bestFirst } from '@naranhi/domain/comparing/sorting';
import type { Offer, ReceivedOffer } from '@naranhi/domain/offers/offer';
import { statusAt } from '@naranhi/domain/requests/lifeCycle';
import { isApartment, type OwnRequest } from '@naranhi/domain/requests/request';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { NoOffers } from '../../components/compare/NoOffers';
import { OfferCard } from '../../components/compare/OfferCard';
import { SortChips } from '../../components/compare/SortChips';
import { RequestHero } from '../../components/requests/RequestHero';
import { useContentStyle } from '../../components/ui/Body';
import { Button } from '../../components/ui/Button';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useBusyPress } from '../../hooks/useBusyPress';
import { useNewOfferMarks } from '../../hooks/useReceivedOffers';
import { useSteadyOrder } from '../../hooks/useSteadyOrder';
import { useWords } from '../../i18n/words';
import { radius, shadows } from '../../theme/shape';
import { MatchesLink } from '../matches/MatchesLink';

/** The screens' worth of rows that stay drawn. With the usual 21, sorting redraws too many. */
const WINDOW_SIZE = 5;

interface Props {
  request: OwnRequest;
  offers: ReceivedOffer[];
  isFromCache: boolean;
  now: Instant;
  tickedIds: string[];
  onTick(id: string): void;
  onShowTerms(): void;
  onRefresh(): Promise<unknown>;
}

/** A request's summary and all its offers, as one scrolling list. */
export function OfferList(props: Props): ReactElement {
  const { request, offers, now, tickedIds } = props;
  const { t } = useWords();
  const navigation = useNavigation();
  const list = useRef<FlatList<Offer>>(null);
  const newIds = useNewOfferMarks(request.id, offers);
  const { rows, arrivalCount, sort, sortBy } = useSteadyOrder(request, offers, props.isFromCache);
  const refresh = useBusyPress(() => props.onRefresh().then(() => sortBy(sort)));
  const open = useCallback(
    (id: string) => navigation.navigate('OfferDetail', { id }),
    [navigation],
  );
  const isOpen = statusAt(request, now) === 'open';

  function showArrivals(): void {
    sortBy(bestFirst(request, 'date'));
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <Stack gap={16}>
      <RequestHero request={request} now={now} onShowTerms={props.onShowTerms} />
      {isOpen && isApartment(request) && <MatchesLink request={request} />}
      {rows.length > 0 && (
        <Stack gap={2}>
          <Row spread wrap>
            <Text role="heading" step="section">
              {t('market.offers', { count: request.offerCount })}
            </Text>
            {isOpen && <Text step="caption">{t('requestDetail.tickHint', COMPARED)}</Text>}
          </Row>
          <SortChips request={request} sort={sort} onChange={sortBy} />
        </Stack>
      )}
    </Stack>
  );

  return (
    <Stack grow gap={0}>
      <FlatList
        ref={list}
        data={rows}
        keyExtractor={(offer) => offer.id}
        renderItem={({ item: offer }) => (
          <OfferCard
            request={request}
            offer={offer}
            now={now}
            isNew={newIds.has(offer.id)}
            hasTick={isOpen}
            isTicked={isOpen && tickedIds.includes(offer.id)}
            canTick={offer.status === 'sent' && tickedIds.length < COMPARED.max}
            onTick={props.onTick}
            onOpen={open}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoOffers isOpen={isOpen} />}
        windowSize={WINDOW_SIZE}
        refreshing={refresh.isBusy}
        onRefresh={refresh.press}
        contentContainerStyle={[useContentStyle(12), styles.roomForArrivals]}
      />
      {isOpen && arrivalCount > 0 && (
        <View aria-live="polite" style={styles.arrivals}>
          <Button
            size="small"
            icon="bell-ring-outline"
            label={t('requestDetail.showArrivals', { count: arrivalCount })}
            onPress={showArrivals}
          />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  roomForArrivals: { paddingBottom: 72 },
  arrivals: {
    position: 'absolute',
    bottom: 12,
    alignSelf: 'center',
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
