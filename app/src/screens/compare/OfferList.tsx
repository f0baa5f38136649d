import type { Instant } from '@naranhi/domain/common/time';
import { COMPARED, isStanding } from '@naranhi/domain/comparing/ranking';
import { bestFirst } from '@naranhi/domain/comparing/sorting';
import type { Offer, ReceivedOffer } from '@naranhi/domain/offers/offer';
import { statusAt } from '@naranhi/domain/requests/lifeCycle';
import type { OwnRequest } from '@naranhi/domain/requests/request';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useCallback, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { NoOffers } from '../../components/compare/NoOffers';
import { OfferCard, TickedOffers } from '../../components/compare/OfferCard';
import { useContentStyle } from '../../components/ui/Body';
import { Button } from '../../components/ui/Button';
import { Stack } from '../../components/ui/Stack';
import { useBusyPress } from '../../hooks/useBusyPress';
import { useNewOfferMarks } from '../../hooks/useReceivedOffers';
import { useSteadyOrder } from '../../hooks/useSteadyOrder';
import { useTicks } from '../../hooks/useTicks';
import { useWords } from '../../i18n/words';
import { radius, shadows } from '../../theme/shape';
import { OfferListHeader } from './OfferListHeader';
import { RequestActions } from './RequestActions';

/** The screens' worth of rows that stay drawn. With the usual 21, sorting redraws too many. */
const WINDOW_SIZE = 3;
const ROWS_ON_A_SCREEN = 5;

interface SortedOffersProps {
  request: OwnRequest;
  offers: ReceivedOffer[];
  isFromCache: boolean;
  now: Instant;
  onShowTerms(): void;
  onRefresh(): Promise<unknown>;
}

interface Props extends SortedOffersProps {
  onCloseRequest(): void;
}

/** A request's summary and all its offers, as one scrolling list over the bar that acts on them. */
export function OfferList({ onCloseRequest, ...props }: Props): ReactElement {
  const { request, offers, now } = props;
  const ticks = useTicks(offers);
  return (
    <TickedOffers value={ticks}>
      <SortedOffers {...props} />
      <RequestActions
        request={request}
        offers={offers}
        tickedIds={ticks.tickedIds}
        now={now}
        onCloseRequest={onCloseRequest}
      />
    </TickedOffers>
  );
}

const SortedOffers = memo(function SortedOffers(props: SortedOffersProps): ReactElement {
  const { request, offers, now } = props;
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
  const canCompare = isOpen && offers.filter(isStanding).length >= COMPARED.min;

  function showArrivals(): void {
    sortBy(bestFirst(request, 'date'));
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Stack grow gap={0}>
      <FlatList
        ref={list}
        data={rows}
        // Keyed by place, so that a sort refills the rows that are drawn and builds no new ones.
        keyExtractor={(_offer, place) => String(place)}
        renderItem={({ item: offer }) => (
          <OfferCard
            request={request}
            offer={offer}
            now={now}
            isNew={newIds.has(offer.id)}
            hasTick={canCompare}
            onOpen={open}
          />
        )}
        ListHeaderComponent={
          <OfferListHeader
            request={request}
            now={now}
            hasOffers={rows.length > 0}
            canCompare={canCompare}
            sort={sort}
            onSort={sortBy}
            onShowTerms={props.onShowTerms}
          />
        }
        ListEmptyComponent={<NoOffers isOpen={isOpen} />}
        initialNumToRender={ROWS_ON_A_SCREEN}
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
});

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
