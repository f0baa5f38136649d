import type { Language } from '@naranhi/domain/common/language';
import { type Bounds, SEOUL_BOUNDS } from '@naranhi/domain/places/geography';
import type * as MapLibre from 'maplibre-gl';

import { mapStyle, ZOOM_RANGE } from '../../../app/src/components/map/style/mapStyle';
import {
  RADIUS_LAYERS,
  RADIUS_SOURCE,
  radiusShape,
} from '../../../app/src/components/map/style/radius';

/** From phone.html. The browser imports the library itself, since that finds its own worker. */
declare function importMapLibre(): Promise<typeof MapLibre>;

// The page's own Korean font arrives piece by piece, and the map draws each letter only once.
const HANGUL = new FontFace(
  'MapHangul',
  'url(/fonts/noto-sans-kr/files/noto-sans-kr-korean-400-normal.woff2)',
);
document.fonts.add(HANGUL);

export interface WebMap {
  library: typeof MapLibre;
  map: MapLibre.Map;
}

interface Listeners {
  onReady(web: WebMap): void;
  onPick(lat: number, lng: number): void;
  onSettle(visible: Bounds): void;
}

/** Draws the app's style with maplibre-gl, set up as the phone's map is. Gives a way to close it. */
export function openWebMap(
  container: HTMLElement,
  language: Language,
  listeners: Listeners,
): () => void {
  const opening = Promise.all([importMapLibre(), HANGUL.load()]).then(([library]) => {
    const map = new library.Map({
      container,
      style: mapStyle(`${window.location.origin}/map`, language),
      ...ZOOM_RANGE,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      localIdeographFontFamily: HANGUL.family,
      // The phone keeps only the centre within Seoul. `maxBounds` here would hold the whole view.
      transformConstrain: ({ lat, lng }, zoom) => ({
        center: new library.LngLat(
          clamp(lng, SEOUL_BOUNDS.west, SEOUL_BOUNDS.east),
          clamp(lat, SEOUL_BOUNDS.south, SEOUL_BOUNDS.north),
        ),
        zoom: clamp(zoom, ZOOM_RANGE.minZoom, ZOOM_RANGE.maxZoom),
      }),
    });

    map.on('style.load', () => {
      map.addSource(RADIUS_SOURCE, { type: 'geojson', data: radiusShape() });
      for (const layer of RADIUS_LAYERS) map.addLayer(layer);
      listenTo(map, listeners);
      listeners.onReady({ library, map });
    });
    return map;
  });
  return () => void opening.then((map) => map.remove());
}

function listenTo(map: MapLibre.Map, { onPick, onSettle }: Listeners): void {
  map.on('click', ({ lngLat, originalEvent }) => {
    if (originalEvent.target === map.getCanvas()) onPick(lngLat.lat, lngLat.lng);
  });
  map.on('movestart', () => map.getContainer().setAttribute('aria-busy', 'true'));
  map.on('idle', () => map.getContainer().setAttribute('aria-busy', 'false'));
  map.on('moveend', () => {
    const [[west, south], [east, north]] = map.getBounds().toArray();
    onSettle({ south, north, west, east });
  });
}

function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}
