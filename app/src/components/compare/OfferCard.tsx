import type { Instant } from '@naranhi/domain/common/time';
import { COMPARED } from '@naranhi/domain/comparing/ranking';
import { offerStatusAt } from '@naranhi/domain/offers/lifeCycle';
import type { Offer } from '@naranhi/domain/offers/offer';
import type { RequestSummary } from '@naranhi/domain/requests/request';
import { createContext, memo, type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';

import type { Ticks } from '../../hooks/useTicks';
import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { OfferStatusBadge } from '../requests/StatusBadges';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Tick } from '../ui/Toggles';
import { Touchable } from '../ui/Touchable';
import { SenderAlias } from './Sender';
import { summariseOffer } from './wording/offerSummary';

/** Reaches the cards past their list, which a tick would otherwise redraw. */
export const TickedOffers = createContext<Ticks>({ tickedIds: [], toggleTick() {} });

interface Props {
  request: RequestSummary;
  offer: Offer;
  now: Instant;
  isNew: boolean;
  hasTick: boolean;
  onOpen(id: string): void;
}

interface FrameProps extends Props {
  isTicked: boolean;
  canTick: boolean;
  onTick(id: string): void;
}

/** A row of the offer list. */
export function OfferCard(props: Props): ReactElement {
  const { offer, hasTick } = props;
  const { tickedIds, toggleTick } = use(TickedOffers);
  return (
    <Frame
      {...props}
      isTicked={hasTick && tickedIds.includes(offer.id)}
      canTick={offer.status === 'sent' && tickedIds.length < COMPARED.max}
      onTick={toggleTick}
    />
  );
}

/** Memoised, so that a tick redraws one row's frame, and no row's summary. */
const Frame = memo(function Frame(props: FrameProps): ReactElement {
  const { isTicked, canTick, onTick, ...summary } = props;
  const { offer, hasTick } = summary;
  const { t, alias } = useWords();
  return (
    <Card style={[styles.card, isTicked && styles.ticked]}>
      {hasTick && (
        <Touchable
          role="checkbox"
          aria-label={t('requestDetail.tick', { alias: alias(offer.alias) })}
          aria-checked={isTicked}
          disabled={!isTicked && !canTick}
          onPress={() => onTick(offer.id)}
          style={styles.tick}
        >
          <Tick isOn={isTicked} />
        </Touchable>
      )}
      <Summary {...summary} />
    </Card>
  );
});

const Summary = memo(function Summary(props: Props): ReactElement {
  const { request, offer, now, isNew, hasTick, onOpen } = props;
  const words = useWords();
  const { price, qualifier, detail, tags } = summariseOffer(request, offer, words);
  const status = offerStatusAt(offer, request, now);
  return (
    <Touchable onPress={() => onOpen(offer.id)} style={[styles.body, hasTick && styles.besideTick]}>
      <Row spread style={styles.heading}>
        <SenderAlias offer={offer} step="cardTitle" />
        {status !== 'sent' && <OfferStatusBadge status={status} />}
        {status === 'sent' &&
          (isNew ? (
            <Badge tone="accent" label={words.t('requestDetail.card.new')} />
          ) : (
            <Text step="caption">{words.ago(offer.createdAt, now)}</Text>
          ))}
      </Row>
      <Row wrap align="baseline" style={styles.price}>
        <Text step="subhead" color={status === 'withdrawn' ? 'quiet' : 'accentText'}>
          {price}
        </Text>
        {qualifier !== undefined && <Text step="caption">{qualifier}</Text>}
      </Row>
      {detail !== undefined && <Text step="small">{detail}</Text>}
      {tags.length > 0 && (
        <Row wrap gap={6} style={styles.spaced}>
          {tags.map((tag, place) => (
            <Badge key={place} {...tag} />
          ))}
        </Row>
      )}
      {offer.message !== '' && (
        <Text step="caption" numberOfLines={1} style={styles.spaced}>
          {offer.message}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 1 },
  // The thicker border takes the padding's place, so that nothing shifts.
  ticked: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  tick: { width: 50, alignItems: 'center', justifyContent: 'flex-start', paddingTop: 14 },
  body: { flex: 1, gap: 2, padding: 14 },
  besideTick: { paddingLeft: 0 },
  heading: { minHeight: 24 },
  price: { columnGap: 6, rowGap: 0 },
  spaced: { marginTop: 4 },
});
