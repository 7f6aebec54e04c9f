// osmium's line format, https://osmcode.org/opl-file-format/. Its GeoJSON will not do for roads and
// boundaries, since it drops cut ways and relations, and nodes that share a position.
import type { Position } from 'geojson';

export type Tags = Record<string, string | undefined>;

export interface OsmNode {
  id: number;
  /** Absent when the node lies outside the extract. */
  position?: Position;
}

export interface OsmObject {
  /** `w12` for a way and `r12` for a relation. */
  id: string;
  tags: Tags;
  nodes(): OsmNode[];
  members(): { id: string; role: string }[];
}

const unescaped = (text: string): string =>
  text.replace(/%([0-9a-f]+)%/g, (_, hex: string) => String.fromCodePoint(parseInt(hex, 16)));

function parseNode(text: string): OsmNode {
  const [id, lng, lat] = text.slice(1).split(/[xy]/);
  return { id: Number(id), position: lng ? [Number(lng), Number(lat)] : undefined };
}

function parseMember(text: string): { id: string; role: string } {
  const [id = '', role = ''] = text.split('@');
  return { id, role };
}

export function parseOpl(line: string): OsmObject {
  const [id = '', ...fields] = line.split(' ');
  const list = (letter: string): string[] => {
    const items = fields.find((field) => field[0] === letter)?.slice(1);
    return items ? items.split(',') : [];
  };
  return {
    id,
    tags: Object.fromEntries(list('T').map((tag) => tag.split('=').map(unescaped))) as Tags,
    nodes: () => list('N').map(parseNode),
    members: () => list('M').map(parseMember),
  };
}
