import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  type LngLatBounds,
  Map as NativeMap,
  type MapRef,
  Marker,
} from '@maplibre/maplibre-react-native';
import {
  type Bounds,
  type Circle,
  type Point,
  SEOUL_BOUNDS,
} from '@naranhi/domain/places/geography';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { BUNDLED_MAP, mapStyle, sidesOf, ZOOM_RANGE } from '../components/map/style/mapStyle';
import { RADIUS_LAYERS, RADIUS_SOURCE, radiusShape } from '../components/map/style/radius';
import { useWords } from '../i18n/words';

export interface MapMarker extends Point {
  id: string;
  /** For a screen reader. */
  label: string;
  /** Stands on the point. It holds no control: the map reports the tap. */
  view: ReactElement;
  onPress?(): void;
}

/** Fills its parent with the bundled map of Seoul. */
export interface MapViewProps {
  /** The map opens on these bounds, and moves whenever it is given a new object. */
  focus: Bounds;
  markers: MapMarker[];
  circle?: Circle;
  /** A tap on the map itself. */
  onPick?(lat: number, lng: number): void;
  /** Once the map has loaded, and after each move. */
  onSettle?(visible: Bounds): void;
}

export function MapView({ focus, markers, circle, onPick, onSettle }: MapViewProps): ReactElement {
  const { language } = useWords();
  const style = useMemo(() => mapStyle(BUNDLED_MAP, language), [language]);
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded) camera.current?.fitBounds(sidesOf(focus), { easing: 'ease', duration: 400 });
  }, [isLoaded, focus]);

  function settle([west, south, east, north]: LngLatBounds): void {
    onSettle?.({ south, north, west, east });
  }

  return (
    <NativeMap
      ref={map}
      mapStyle={style}
      // Android's default surface ignores rounded corners, and lags behind a scrolling form.
      androidView="texture"
      // Only when this is given does Android keep a drag from the scroll view around the map.
      dragPan
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      onPress={({ nativeEvent: { lngLat } }) => onPick?.(lngLat[1], lngLat[0])}
      onRegionDidChange={({ nativeEvent }) => settle(nativeEvent.bounds)}
      onDidFinishLoadingMap={() => {
        setIsLoaded(true);
        void map.current?.getBounds().then(settle);
      }}
    >
      <Camera
        ref={camera}
        initialViewState={{ bounds: sidesOf(focus) }}
        maxBounds={sidesOf(SEOUL_BOUNDS)}
        {...ZOOM_RANGE}
      />
      <GeoJSONSource id={RADIUS_SOURCE} data={radiusShape(circle)}>
        {RADIUS_LAYERS.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {markers.map((marker) => (
        <PlacedMarker key={marker.id} {...marker} />
      ))}
    </NativeMap>
  );
}

function PlacedMarker({ lat, lng, label, view, onPress }: MapMarker): ReactElement {
  return (
    <Marker
      lngLat={[lng, lat]}
      anchor="bottom"
      onPress={(event) => {
        // It would bubble up to the map, and count as a pick as well.
        event.stopPropagation();
        onPress?.();
      }}
    >
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onPress?.()}
      >
        {view}
      </View>
    </Marker>
  );
}
