import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** The client's id for something it creates. Hermes has no `crypto` for uuid to draw on. */
export const newId = (): string => v4({ random: getRandomBytes(16) });
