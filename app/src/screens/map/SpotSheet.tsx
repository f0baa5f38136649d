import { SPOT_RADIUS_KM } from '@naranhi/domain/map/clustering';
import type { Point } from '@naranhi/domain/places/geography';
import type { BrowseFilters } from '@naranhi/domain/requests/browse';
import type { ReactElement } from 'react';

import { ListingCard } from '../../components/browse/ListingCard';
import { Loaded } from '../../components/ui/Loaded';
import { NextPage } from '../../components/ui/PagedList';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useListings } from '../../hooks/useListings';
import { useWords } from '../../i18n/words';

interface Props {
  spot: Point;
  filters: BrowseFilters;
  onOpen(id: string): void;
  onClose(): void;
}

/** Lists requests that no zoom would part, such as several homes in one complex. */
export function SpotSheet({ spot, filters, onOpen, onClose }: Props): ReactElement {
  const { t } = useWords();
  const pages = useListings({ ...filters, ...spot, radiusKm: SPOT_RADIUS_KM });

  function open(id: string): void {
    onClose();
    onOpen(id);
  }

  return (
    <Sheet title={t('places.atThisSpot')} onClose={onClose}>
      <Loaded query={pages}>
        {(listings) =>
          listings.map((listing) => (
            <ListingCard key={listing.id} listing={listing} onPress={() => open(listing.id)} />
          ))
        }
      </Loaded>
      {pages.data?.length === 0 && <Text color="secondary">{t('places.spotEmptied')}</Text>}
      <NextPage pages={pages} />
    </Sheet>
  );
}
