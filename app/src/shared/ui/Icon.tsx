import materialFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
import createIconSet from '@expo/vector-icons/createIconSet';
import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { colors, type Color } from '../theme';

/** What Feather lacks, by its code point in Material Community Icons, whose whole list is 217 kB. */
const MATERIAL = {
  car: 983307,
  'car-side': 985003,
  'van-passenger': 985082,
  moped: 987270,
  steering: 984276,
  noodles: 987518,
  broom: 983266,
  stethoscope: 984281,
  'bed-outline': 983193,
  'storefront-outline': 987329,
  cash: 983316,
  'wallet-outline': 986077,
  'bank-outline': 986752,
  'ticket-confirmation-outline': 988074,
  'star-filled': 984270,
};

const Material = createIconSet(MATERIAL, 'material-community', materialFont);

/** Both at the start: in a browser, adding a font later reloads the other, which fails offline. */
export async function loadIconFonts(): Promise<void> {
  await Promise.allSettled([Feather.loadFont(), Material.loadFont()]);
}

export type IconName = keyof typeof Feather.glyphMap | keyof typeof MATERIAL;

const isMaterial = (name: IconName): name is keyof typeof MATERIAL => name in MATERIAL;

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 22, color = 'ink' }: Props): ReactElement {
  const look = { size, color: colors[color], 'aria-hidden': true };
  return isMaterial(name) ? <Material name={name} {...look} /> : <Feather name={name} {...look} />;
}
