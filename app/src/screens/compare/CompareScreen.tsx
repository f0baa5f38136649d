import { DEPOSIT_RATE_PCT } from '@naranhi/domain/comparing/apartmentCost';
import type { Offer } from '@naranhi/domain/offers/offer';
import { isApartment } from '@naranhi/domain/requests/request';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DepositRate } from '../../components/compare/DepositRate';
import { Arithmetic } from '../../components/compare/OfferFigures';
import { Reading } from '../../components/compare/Reading';
import { ComparisonTable } from '../../components/compare/table/ComparisonTable';
import {
  comparisonOf,
  differs,
  type TappedAmount,
} from '../../components/compare/wording/comparison';
import { sharedSummary } from '../../components/compare/wording/sharedSummary';
import { PushedHeader } from '../../components/ui/Headers';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { SwitchRow } from '../../components/ui/Toggles';
import { device } from '../../config/runtime';
import { type Compared, useCompared } from '../../hooks/useCompared';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { SelectSheet } from './SelectSheet';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  const words = useWords();
  const title = words.t('compare.title');
  const query = useCompared(route.params.requestId, route.params.offerIds);
  const [ratePct, setRatePct] = useState(DEPOSIT_RATE_PCT.usual);
  const { data } = query;

  function share({ request, offers }: Compared): Promise<void> {
    return device().sharing.share({
      title,
      message: sharedSummary(request, offers, words, ratePct),
    });
  }

  const header = (
    <PushedHeader title={title}>
      {data && (
        <IconButton
          icon="share-variant-outline"
          label={words.t('compare.share')}
          onPress={() => share(data)}
        />
      )}
    </PushedHeader>
  );

  return (
    <Screen header={header}>
      <Loaded query={query}>
        {(compared) => <Comparison {...compared} ratePct={ratePct} onRateChange={setRatePct} />}
      </Loaded>
    </Screen>
  );
}

interface ComparisonProps extends Compared {
  ratePct: number;
  onRateChange(ratePct: number): void;
}

function Comparison({ request, offers, ratePct, onRateChange }: ComparisonProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const [differencesOnly, setDifferencesOnly] = useState(false);
  const [explained, setExplained] = useState<TappedAmount | null>(null);
  // An id, so that the sheet follows the offer if it is withdrawn meanwhile.
  const [selectingId, setSelectingId] = useState<string | null>(null);
  const selecting = offers.find(({ id }) => id === selectingId);

  const allRows = useMemo(
    () => comparisonOf(request, offers, words, ratePct),
    [request, offers, words, ratePct],
  );
  const rows = differencesOnly ? allRows.filter(differs) : allRows;

  const { dealId } = request;
  const open = useCallback(
    ({ id }: Offer) => navigation.navigate('OfferDetail', { id }),
    [navigation],
  );
  const select = useCallback(
    ({ id, status }: Offer) => {
      if (status === 'selected' && dealId) navigation.navigate('DealRoom', { id: dealId });
      else setSelectingId(id);
    },
    [navigation, dealId],
  );

  const above = (
    <>
      {isApartment(request) && request.aptFields.method === 'monthly' && (
        <DepositRate request={request} offers={offers} ratePct={ratePct} onChange={onRateChange} />
      )}
      <Reading request={request} offers={offers} ratePct={ratePct} />
      <SwitchRow
        label={t('compare.differencesOnly')}
        isOn={differencesOnly}
        onChange={setDifferencesOnly}
      />
    </>
  );
  const below = (
    <Text step="caption" style={styles.footnote}>
      {t(rows.length > 0 ? 'compare.howToRead' : 'compare.noDifferences')}
    </Text>
  );

  return (
    <>
      <ComparisonTable
        request={request}
        offers={offers}
        rows={rows}
        above={above}
        below={below}
        onOpen={open}
        onExplain={setExplained}
        onSelect={select}
      />
      {explained && (
        <Sheet
          title={t('compare.arithmetic')}
          detail={words.alias(explained.offer.alias)}
          onClose={() => setExplained(null)}
        >
          <Arithmetic
            of={explained.name}
            request={request}
            offererRole={explained.offer.offererRole}
            terms={explained.offer}
            viewer="owner"
            ratePct={ratePct}
          />
        </Sheet>
      )}
      {selecting && (
        <SelectSheet
          request={request}
          offer={selecting}
          ratePct={ratePct}
          onClose={() => setSelectingId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { marginBottom: 20 },
});
