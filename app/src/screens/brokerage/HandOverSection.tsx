import { agreedTransaction, refusalToHandOver } from '@naranhi/domain/brokerage/handOver';
import type { Deal } from '@naranhi/domain/deals/deal';
import { isApartment } from '@naranhi/domain/requests/request';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { TrackerLink } from '../../components/brokerage/TrackerLink';
import { Button } from '../../components/ui/Button';
import { useWords } from '../../i18n/words';
import { HandOverSheet } from './HandOverSheet';

/** In the deal room: the way to hand an apartment deal over, and afterwards to its tracker. */
export function HandOverSection({ deal }: { deal: Deal }): ReactElement | null {
  const { t } = useWords();
  const navigation = useNavigation();
  const [showsQuote, setShowsQuote] = useState(false);
  if (!isApartment(deal.request)) return null;

  function openTracker(id: string): void {
    setShowsQuote(false);
    if (navigation.isFocused()) navigation.navigate('Tracker', { id });
  }

  return (
    <>
      <TrackerLink deal={deal} />
      {!refusalToHandOver(deal, deal[deal.mySide].role) && (
        <Button
          look="outlined"
          size="pill"
          label={t('brokerage.handOver.title')}
          onPress={() => setShowsQuote(true)}
        />
      )}
      {showsQuote && (
        <HandOverSheet
          deal={deal}
          transaction={agreedTransaction(deal.request, deal.offer)}
          onHandedOver={openTracker}
          onClose={() => setShowsQuote(false)}
        />
      )}
    </>
  );
}
