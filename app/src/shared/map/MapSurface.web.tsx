import type { MapTile } from '@multiservice/domain';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';
import { defineStrings } from '../i18n';
import type { BrowserMap, Overlay } from './browser/browser-map';
import { MapCredit } from './browser/MapCredit';
import { useFetchTile } from './browser/use-fetch-tile';
import type { SurfaceLineProps, SurfaceMarkerProps, SurfaceProps } from './surface-props';

const useStrings = defineStrings({
  en: { map: 'Map. The arrow keys move it, and plus and minus zoom.' },
  vi: { map: 'Bản đồ. Dùng phím mũi tên để di chuyển, phím cộng và trừ để thu phóng.' },
});

const BrowserMapContext = createContext<BrowserMap | null>(null);
const RETRY_MS = 3000;

export function MapSurface(props: SurfaceProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<BrowserMap>();
  const [source, setSource] = useState<MapTile['source']>();
  const fetchTile = useFetchTile();
  const t = useStrings();
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    let opened: BrowserMap | undefined;
    let retry: ReturnType<typeof setTimeout> | undefined;
    let wanted = true;
    // Leaflet and the painter load only once a map is shown, which may be while offline.
    const load = (): void =>
      void import('./browser/browser-map').then(
        ({ openBrowserMap }) => {
          if (!wanted || !element.current) return;
          opened = openBrowserMap(element.current, () => latest.current, {
            fetchTile,
            onPainted: setSource,
          });
          latest.current.onReady(opened);
          setMap(opened);
        },
        () => (retry = wanted ? setTimeout(load, RETRY_MS) : undefined),
      );
    load();
    return () => {
      wanted = false;
      clearTimeout(retry);
      opened?.close();
    };
  }, [fetchTile]);

  return (
    <>
      <div
        ref={element}
        role="application"
        aria-label={t('map')}
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: 'none' }}
      />
      {source && <MapCredit source={source} above={props.insets.bottom} />}
      {map && <BrowserMapContext value={map}>{props.children}</BrowserMapContext>}
    </>
  );
}

/** Keeps one Leaflet layer for the component's life, and shows each render's props on it. */
function useOverlay<Props>(add: (map: BrowserMap) => Overlay<Props>, props: Props): void {
  const map = use(BrowserMapContext);
  const overlay = useRef<Overlay<Props>>(undefined);
  const addTo = useEffectEvent(add);
  useLayoutEffect(() => {
    if (map) overlay.current = addTo(map);
    return () => overlay.current?.remove();
  }, [map]);
  useLayoutEffect(() => overlay.current?.show(props));
}

export function SurfaceMarker(props: SurfaceMarkerProps): ReactElement {
  const [drawing] = useState(() => document.createElement('div'));
  useOverlay((map) => map.addMarker(drawing, props), props);
  return createPortal(props.children, drawing);
}

export function SurfaceLine(props: SurfaceLineProps): null {
  useOverlay((map) => map.addLine(), props);
  return null;
}
