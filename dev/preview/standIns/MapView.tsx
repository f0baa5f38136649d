import type { Bounds } from '@naranhi/domain/places/geography';
import type * as MapLibre from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import { sidesOf } from '../../../app/src/components/map/style/mapStyle';
import { RADIUS_SOURCE, radiusShape } from '../../../app/src/components/map/style/radius';
import type { MapMarker, MapViewProps } from '../../../app/src/device/MapView';
import { useWords } from '../../../app/src/i18n/words';
import { openWebMap, type WebMap } from './webMap';

export function MapView({ focus, markers, circle, onPick, onSettle }: MapViewProps): ReactElement {
  const { language } = useWords();
  const container = useRef<HTMLDivElement>(null);
  const [web, setWeb] = useState<WebMap>();
  const [visible, setVisible] = useState<Bounds>();

  const pick = useEffectEvent((lat: number, lng: number) => onPick?.(lat, lng));
  const settle = useEffectEvent((bounds: Bounds) => {
    setVisible(bounds);
    onSettle?.(bounds);
  });

  useEffect(() => {
    if (!container.current) return;
    const close = openWebMap(container.current, language, {
      onReady: setWeb,
      onPick: (lat, lng) => pick(lat, lng),
      onSettle: (bounds) => settle(bounds),
    });
    return () => {
      setWeb(undefined);
      close();
    };
  }, [language]);

  useEffect(() => {
    web?.map.fitBounds(sidesOf(focus), { animate: false });
  }, [web, focus]);

  useEffect(() => {
    void web?.map.getSource<MapLibre.GeoJSONSource>(RADIUS_SOURCE)?.setData(radiusShape(circle));
  }, [web, circle]);

  return (
    // A journey cannot read a canvas, so the element says what it shows.
    <div ref={container} data-visible={JSON.stringify(visible)} style={{ flex: 1 }}>
      {web && markers.map((marker) => <PlacedMarker key={marker.id} web={web} {...marker} />)}
    </div>
  );
}

function PlacedMarker({ web, lat, lng, ...marker }: MapMarker & { web: WebMap }): ReactElement {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const placed = new web.library.Marker({ element, anchor: 'bottom' })
      .setLngLat([lng, lat])
      .addTo(web.map);
    // The library calls every marker a button named "Map marker".
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void placed.remove();
  }, [web, element, lat, lng]);

  return createPortal(
    <div
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.label}
      onClick={marker.onPress}
    >
      {marker.view}
    </div>,
    element,
  );
}
