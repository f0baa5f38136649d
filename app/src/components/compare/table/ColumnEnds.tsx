import { isEstimate } from '@naranhi/domain/comparing/ranking';
import type { Offer } from '@naranhi/domain/offers/offer';
import type { RequestTerms } from '@naranhi/domain/requests/request';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords, type Words } from '../../../i18n/words';
import { dotted } from '../../../utils/dotted';
import { OfferStatusBadge } from '../../requests/StatusBadges';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { SenderAlias, SenderAvatar } from '../Sender';
import { COLUMN_GAP } from './columns';

interface Props {
  offers: Offer[];
  columnWidth: number;
  onPress(offer: Offer): void;
}

export const ColumnHeads = memo(function ColumnHeads(
  props: Props & { request: RequestTerms },
): ReactElement {
  return (
    <Row gap={COLUMN_GAP} align="flex-start">
      {props.offers.map((offer) => (
        <Touchable
          key={offer.id}
          onPress={() => props.onPress(offer)}
          style={[styles.head, { width: props.columnWidth }]}
        >
          <ColumnHead request={props.request} offer={offer} />
        </Touchable>
      ))}
    </Row>
  );
});

export const SelectButtons = memo(function SelectButtons(props: Props): ReactElement {
  return (
    <ActionBar>
      <Row gap={COLUMN_GAP} align="flex-start">
        {props.offers.map((offer) => (
          <View key={offer.id} style={{ width: props.columnWidth }}>
            <SelectButton offer={offer} onPress={() => props.onPress(offer)} />
          </View>
        ))}
      </Row>
    </ActionBar>
  );
});

function ColumnHead({ request, offer }: { request: RequestTerms; offer: Offer }): ReactElement {
  const words = useWords();
  const { status, dealBand: band } = offer;
  const caption = dotted(
    kindOf(request, offer, words),
    band > 0 && words.t('compare.deals', { band }),
  );
  return (
    <>
      <SenderAvatar offer={offer} size={34} />
      <SenderAlias offer={offer} step="strong" />
      {status === 'sent' ? (
        caption !== '' && <Text step="caption">{caption}</Text>
      ) : (
        <Row>
          <OfferStatusBadge status={status} />
        </Row>
      )}
    </>
  );
}

function kindOf(request: RequestTerms, offer: Offer, { t }: Words): string | undefined {
  if (isEstimate(request, offer)) return t('compare.estimate');
  if (request.category === 'apt_sell') return t('compare.bid');
  if (offer.offererRole === 'consumer') return t('compare.direct');
  return offer.carrier && t(`market.carriers.${offer.carrier}`);
}

/** A withdrawn offer's button still answers, so that the owner can be told why not. */
function SelectButton({ offer, onPress }: { offer: Offer; onPress(): void }): ReactElement {
  const { t, alias } = useWords();
  if (offer.status === 'selected')
    return <Button label={t('compare.dealRoom')} onPress={onPress} />;
  return (
    <Button
      look={offer.status === 'sent' ? 'primary' : 'secondary'}
      label={t('requestDetail.selecting.select')}
      spokenLabel={t('requestDetail.selecting.selectAlias', { alias: alias(offer.alias) })}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  head: { gap: 2 },
});
