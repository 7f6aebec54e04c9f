import { fold } from '@multiservice/domain';
import type { Tags } from './opl';

/** Mappers' keyboards give accents both composed and apart, and the odd line break. */
export const tidy = (text = ''): string => text.normalize('NFC').replace(/\s+/g, ' ').trim();

export const nameOf = (tags: Tags): string => tidy(tags.name ?? tags['name:vi']);

/** The same for every spelling of a name: "Hoà" and "Hòa", "Rịa - Vũng" and "Rịa-Vũng". */
export const spellingKey = (name: string): string =>
  fold(name)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

export const streetKey = (name: string): string =>
  spellingKey(name).replace(/^((duong|pho|dai lo) )+/, '');
