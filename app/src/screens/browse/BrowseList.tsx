import type { BrowseFilters } from '@naranhi/domain/requests/browse';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListingCard } from '../../components/browse/ListingCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Text } from '../../components/ui/Text';
import { useListings } from '../../hooks/useListings';
import { useWords } from '../../i18n/words';
import { setFilters } from '../../stores/browse.store';

interface Props {
  filters: BrowseFilters;
  isFiltered: boolean;
}

export function BrowseList({ filters, isFiltered }: Props): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const listings = useListings(filters);
  const count = listings.data?.length ?? 0;
  const caption = t(listings.hasNextPage ? 'browse.foundMore' : 'browse.found', { count });

  return (
    <PagedList
      pages={listings}
      header={count > 0 ? <Text step="caption">{caption}</Text> : undefined}
      renderItem={(listing) => (
        <ListingCard
          listing={listing}
          onPress={() => navigation.navigate('Listing', { id: listing.id })}
        />
      )}
      empty={
        isFiltered ? (
          <EmptyState
            icon="filter-remove-outline"
            title={t('browse.noneFit')}
            detail={t('browse.noneFitDetail')}
            action={{ label: t('browse.clearFilters'), onPress: () => setFilters({}) }}
          />
        ) : (
          <EmptyState
            icon="text-box-search-outline"
            title={t('browse.none')}
            detail={t('browse.noneDetail')}
            action={{ label: t('browse.checkAgain'), onPress: () => listings.refetch() }}
          />
        )
      }
    />
  );
}
