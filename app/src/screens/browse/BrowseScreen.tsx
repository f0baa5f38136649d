import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActiveFilters } from '../../components/browse/ActiveFilters';
import { FilterSheet } from '../../components/browse/FilterSheet';
import { RootHeader } from '../../components/ui/Headers';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { usePrefetchSettings } from '../../hooks/useAccount';
import { useRole } from '../../hooks/useSession';
import { useWords } from '../../i18n/words';
import { setFilters, useBrowseStore } from '../../stores/browse.store';
import { GUTTER } from '../../theme/shape';
import { describeFilters } from '../../utils/describeFilters';
import { BrowseMap } from '../map/BrowseMap';
import { BrowseList } from './BrowseList';

const VIEWS = ['list', 'map'] as const;

export function BrowseScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const role = useRole();
  const filters = useBrowseStore((state) => state.filters);
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [isFiltering, setIsFiltering] = useState(false);
  usePrefetchSettings();
  const seesApartments = role === 'consumer' || role === 'agent';
  const filterCount = describeFilters(filters, words).length;

  const header = (
    <RootHeader title={t(role === 'consumer' ? 'browse.directTitle' : 'browse.title')}>
      {role !== 'provider' && (
        <IconButton
          icon="tune-variant"
          tone="plain"
          label={t('browse.openFilters', { count: filterCount })}
          count={filterCount}
          onPress={() => setIsFiltering(true)}
        />
      )}
    </RootHeader>
  );

  return (
    <Screen header={header}>
      {seesApartments && (
        <View style={styles.views}>
          <Segments
            choices={VIEWS.map((value) => ({ value, label: t(`browse.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
      )}
      <ActiveFilters filters={filters} onChange={setFilters} />
      {view === 'map' ? (
        <BrowseMap filters={filters} />
      ) : (
        <BrowseList filters={filters} isFiltered={filterCount > 0} />
      )}
      {isFiltering && (
        <FilterSheet
          subject={seesApartments ? 'apartments' : 'phones'}
          filters={filters}
          onChange={setFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
