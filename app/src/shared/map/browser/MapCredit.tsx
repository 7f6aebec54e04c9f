import type { MapTile } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { MAP_COLOURS } from '../map-colours';

/** The wording is the licences' own, so it is not translated. */
const CREDITS = {
  pack: ['© OpenMapTiles © OpenStreetMap contributors', 'https://www.openstreetmap.org/copyright'],
  bundled: ['© GeoNames · Natural Earth', 'https://www.geonames.org/about.html'],
};

interface MapCreditProps {
  source: MapTile['source'];
  /** The height that a sheet covers. */
  above: number;
}

export function MapCredit({ source, above }: MapCreditProps): ReactElement {
  const [text, href] = CREDITS[source];
  return (
    <a
      href={href}
      target="_blank"
      rel="noreferrer"
      style={{
        position: 'absolute',
        left: 12,
        bottom: above + 4,
        padding: '1px 6px',
        borderRadius: 8,
        font: '10px/14px system-ui, sans-serif',
        textDecoration: 'none',
        color: MAP_COLOURS.name,
        background: `${MAP_COLOURS.halo}E6`,
      }}
    >
      {text}
    </a>
  );
}
