import { execFileSync } from 'node:child_process';
import type { LatLng } from '@multiservice/domain';

type Tags = Record<string, string>;
/** Blocks of about 110 m, east and north of the middle of Ho Chi Minh City. */
export type Spot = [east: number, north: number];

export const at = (east: number, north: number): LatLng => ({
  lat: Number((10.77 + north / 1000).toFixed(7)),
  lng: Number((106.69 + east / 1000).toFixed(7)),
});

const escaped = (text: string) =>
  text.replace(/[\s,=@%]/g, (mark) => `%${mark.codePointAt(0)!.toString(16)}%`);
const tagsOf = (tags: Tags) =>
  `T${Object.entries(tags).map(([key, value]) => `${key}=${escaped(value)}`)}`;

/** An invented OpenStreetMap extract. Ways that pass the same spot share its node. */
export class Extract {
  private nodes: string[] = [];
  private ways: string[] = [];
  private relations: string[] = [];
  private shared = new Map<string, string>();

  node(spot: Spot, tags: Tags = {}) {
    const { lat, lng } = at(...spot);
    // Real ids no longer fit in 32 bits.
    const id = `n${12_000_000_000 + this.nodes.length}`;
    this.nodes.push(`${id} ${tagsOf(tags)} x${lng} y${lat}`);
    return id;
  }

  /** A string stands for the node with that id, which the extract may lack. */
  way(spots: (Spot | string)[], tags: Tags = {}) {
    const nodes = spots.map((spot) => {
      if (typeof spot === 'string') return spot;
      if (!this.shared.has(`${spot}`)) this.shared.set(`${spot}`, this.node(spot));
      return this.shared.get(`${spot}`);
    });
    const id = `w${this.ways.length + 1}`;
    this.ways.push(`${id} ${tagsOf(tags)} N${nodes}`);
    return id;
  }

  // prettier-ignore
  box([west, south]: Spot, [east, north]: Spot, tags: Tags = {}) {
    return this.way([[west, south], [east, south], [east, north], [west, north], [west, south]], tags);
  }

  boundary(level: number, name: string, ways: string[]) {
    const tags = { type: 'boundary', boundary: 'administrative', admin_level: `${level}`, name };
    const members = ways.map((way) => `${way}@outer`);
    this.relations.push(`r${this.relations.length + 1} ${tagsOf(tags)} M${members}`);
  }

  save(file: string) {
    const input = [...this.nodes, ...this.ways, ...this.relations].join('\n');
    const stamp = '--output-header=osmosis_replication_timestamp=2026-03-01T00:00:00Z';
    execFileSync('osmium', ['cat', '-F', 'opl', '-O', stamp, '-o', file], { input });
    return file;
  }
}

/** A way that lies beyond the edge of the extract. */
export const CUT_OFF = 'w999999';

/**
 * Two wards, and a block whose south side runs one way east and whose north side one way west.
 *
 *   (0,4) ←── Lý Tự Trọng ─── (4,4)
 *     │ Pasteur                 │ Hai Bà Trưng
 *   (0,0) ─── Lê Thánh Tôn ──→ (4,0) ─── Lê Lợi ─── (10,0) ─── (16,0)
 */
// prettier-ignore
export function town() {
  const osm = new Extract();
  osm.boundary(4, 'Thành phố Hồ Chí Minh', [osm.box([-90, -90], [90, 90])]);
  osm.boundary(6, 'Phường Bến Thành', [osm.box([-10, -10], [10, 10])]);
  osm.boundary(6, 'Phường Xuân Hòa', [osm.box([10, -10], [30, 10])]);
  osm.way([[0, 0], [2, 0], [4, 0]], { highway: 'secondary', name: 'Lê Thánh Tôn', oneway: 'yes' });
  osm.way([[0, 4], [4, 4]], { highway: 'secondary', name: 'Lý Tự Trọng', oneway: '-1' });
  osm.way([[0, 0], [0, 4]], { highway: 'tertiary', name: 'Pasteur' });
  osm.way([[4, 0], [4, 4]], { highway: 'primary', name: 'Hai Bà Trưng'.normalize('NFD') });
  osm.way([[4, 0], [10, 0]], { highway: 'primary', name: 'Đường Lê Lợi' });
  osm.way([[10, 0], [16, 0]], { highway: 'primary', name: 'Đường Lê Lợi' });
  osm.box([1, 0.2], [3, 1], { amenity: 'marketplace', name: 'Chợ Hoa Mai', 'name:en': 'Apricot, "Old" Market' });
  osm.node([7, 0.1], { 'addr:housenumber': '12/3', 'addr:street': 'Lê Lợi' });
  return osm;
}
