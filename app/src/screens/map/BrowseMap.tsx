import { circleAround, isOneSpot } from '@naranhi/domain/map/clustering';
import { type Cluster, formatCount, type Pin } from '@naranhi/domain/map/pins';
import type { Bounds, Point } from '@naranhi/domain/places/geography';
import type { BrowseFilters } from '@naranhi/domain/requests/browse';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { MapButton } from '../../components/map/MapButton';
import { MapFrame } from '../../components/map/MapFrame';
import { MapStatus } from '../../components/map/MapStatus';
import { ClusterPin, PricePin } from '../../components/map/Pins';
import { PlaceSearchSheet } from '../../components/places/PlaceSearchSheet';
import type { MapMarker } from '../../device/MapView';
import { usePins } from '../../hooks/usePins';
import { useWords } from '../../i18n/words';
import { describePrice } from '../../utils/describeRequest';
import { dotted } from '../../utils/dotted';
import { ChosenListing } from './ChosenListing';
import { SpotSheet } from './SpotSheet';
import { viewOfCluster, viewOfDistrict, viewOfPlace } from './views';

export function BrowseMap({ filters }: { filters: BrowseFilters }): ReactElement {
  // Choosing another district starts the map afresh, on that district.
  return <MapOfRequests key={filters.district} filters={filters} />;
}

function MapOfRequests({ filters }: { filters: BrowseFilters }): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const [focus, setFocus] = useState(() => viewOfDistrict(filters.district));
  const [visible, setVisible] = useState<Bounds>();
  const [chosenId, setChosenId] = useState<string>();
  const [spot, setSpot] = useState<Point>();
  const [isSearching, setIsSearching] = useState(false);

  const query = usePins(filters, visible);
  const { pins = [], clusters = [] } = query.data ?? {};
  const chosen = pins.find(({ id }) => id === chosenId);
  const openListing = (id: string): void => navigation.navigate('Listing', { id });

  function pinMarker(pin: Pin): MapMarker {
    return {
      // The phone's map places a marker by the size that it first had, so one that grows is new.
      id: pin === chosen ? `${pin.id} chosen` : pin.id,
      lat: pin.lat,
      lng: pin.lng,
      label: dotted(
        t(`market.categories.${pin.category}`),
        t(`market.methods.${pin.method}`),
        describePrice(pin, words),
      ),
      view: <PricePin pin={pin} isChosen={pin === chosen} />,
      onPress: () => setChosenId(pin.id),
    };
  }

  function clusterMarker(cluster: Cluster): MapMarker {
    const { lat, lng, count } = cluster;
    return {
      id: `${count} at ${lat} ${lng}`,
      lat,
      lng,
      label: t('places.requests', { total: formatCount(cluster) }),
      view: <ClusterPin cluster={cluster} />,
      onPress: () => openCluster(cluster),
    };
  }

  function openCluster(cluster: Cluster): void {
    const circle = circleAround(cluster);
    if (isOneSpot(circle)) setSpot(circle);
    else setFocus(viewOfCluster(circle));
  }

  return (
    <MapFrame
      fills
      focus={focus}
      markers={[...clusters.map(clusterMarker), ...pins.map(pinMarker)]}
      onPick={() => setChosenId(undefined)}
      onSettle={setVisible}
    >
      <MapStatus query={query} />
      {chosen ? (
        <ChosenListing
          id={chosen.id}
          onOpen={() => openListing(chosen.id)}
          onSendOffer={() => navigation.navigate('SendOffer', { requestId: chosen.id })}
          onClose={() => setChosenId(undefined)}
        />
      ) : (
        <MapButton
          icon="magnify"
          label={t('places.searchFor.find')}
          onPress={() => setIsSearching(true)}
        />
      )}
      {isSearching && (
        <PlaceSearchSheet
          title={t('places.searchFor.find')}
          onPick={(place) => setFocus(viewOfPlace(place))}
          onClose={() => setIsSearching(false)}
        />
      )}
      {spot && (
        <SpotSheet
          spot={spot}
          filters={filters}
          onOpen={openListing}
          onClose={() => setSpot(undefined)}
        />
      )}
    </MapFrame>
  );
}
