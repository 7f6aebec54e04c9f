import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { MAP_COLOURS } from './map-colours';

export const MARKER_SIZE = 44;
const { halo, vehicle, glass, route } = MAP_COLOURS;
const square = { width: MARKER_SIZE, height: MARKER_SIZE, viewBox: '0 0 44 44' };

export const PickupDot = (): ReactElement => (
  <Svg {...square}>
    <Circle cx={22} cy={22} r={19} fill={MAP_COLOURS.pickup} opacity={0.2} />
    <Circle cx={22} cy={22} r={9.5} fill={MAP_COLOURS.pickup} stroke={halo} strokeWidth={3} />
    <Circle cx={22} cy={22} r={3} fill={halo} />
  </Svg>
);

/** Its tip is the middle of the square's lower edge. */
export const Pin = ({ colour }: { colour: string }): ReactElement => (
  <Svg {...square}>
    <Path
      d="M22 42.5C19 36 8.5 27.5 8.5 16.5a13.5 13.5 0 0 1 27 0C35.5 27.5 25 36 22 42.5Z"
      fill={colour}
      stroke={halo}
      strokeWidth={2}
      strokeLinejoin="round"
    />
    <Circle cx={22} cy={16.5} r={5} fill={halo} />
  </Svg>
);

/** Seen from above, heading north. */
export const Car = (): ReactElement => (
  <Svg {...square}>
    <Rect x={10} y={2} width={24} height={41} rx={10} fill={vehicle} opacity={0.16} />
    <Path
      d="M12.5 11Q12.5 3 22 3T31.5 11V35Q31.5 40.5 22 40.5T12.5 35Z"
      fill={vehicle}
      stroke={halo}
      strokeWidth={2}
    />
    <Path d="M15.5 14Q22 10.5 28.5 14L27 19.5Q22 18 17 19.5Z" fill={glass} />
    <Path d="M17 31Q22 32 27 31L28 35Q22 37 16 35Z" fill={glass} />
    <Path d="M15 19V30M29 19V30" stroke={glass} strokeLinecap="round" />
    <Path
      d="M15.5 7.5l2-1.2M28.5 7.5l-2-1.2"
      stroke={halo}
      strokeWidth={1.6}
      strokeLinecap="round"
    />
  </Svg>
);

/** Seen from above, heading north, on a disc because a bike alone is too thin to find. */
export const Bike = (): ReactElement => (
  <Svg {...square}>
    <Circle cx={22} cy={22} r={21} fill={vehicle} opacity={0.16} />
    <Circle cx={22} cy={22} r={19} fill={halo} />
    <Rect x={20.25} y={5} width={3.5} height={34} rx={1.75} fill={vehicle} />
    <Rect x={18} y={9.5} width={8} height={25.5} rx={4} fill={vehicle} />
    <Path
      d="M13.5 15Q22 11 30.5 15"
      fill="none"
      stroke={vehicle}
      strokeWidth={2.2}
      strokeLinecap="round"
    />
    <Path d="M15 15.5L16 23M29 15.5L28 23" stroke={route} strokeWidth={3} strokeLinecap="round" />
    <Ellipse cx={22} cy={24} rx={7.5} ry={4.5} fill={route} />
    <Circle cx={22} cy={22} r={4} fill={glass} stroke={halo} />
  </Svg>
);
