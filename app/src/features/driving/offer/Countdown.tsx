import { OFFER_MS, SECOND_MS } from '@multiservice/domain';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useOnForeground } from '../../../shared/device';
import { colors, tw } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { useStrings } from '../strings';

const TICK_MS = 100;
const URGENT_SECONDS = 5;
const SIZE = 68;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 4, strokeWidth: 6, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

/** It reads the clock and counts no ticks, since timers stop behind the lock screen. */
export function Countdown({ endsAt, onEnd }: { endsAt: number; onEnd: () => void }): ReactElement {
  const t = useStrings();
  const [now, setNow] = useState(Date.now);
  useOnForeground(() => setNow(Date.now()));
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(ticking);
  }, []);

  const leftMs = Math.min(Math.max(endsAt - now, 0), OFFER_MS);
  const count = Math.ceil(leftMs / SECOND_MS);
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (count === 0) end();
  }, [count]);

  const color = count <= URGENT_SECONDS ? 'danger' : 'primary';
  return (
    <View
      accessible
      role="timer"
      aria-label={t('secondsLeft', { count })}
      style={[tw`items-center justify-center`, { width: SIZE, height: SIZE }]}
    >
      <View style={[tw`absolute inset-0`, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.line} />
          <Circle
            {...RING}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[AROUND, AROUND]}
            strokeDashoffset={AROUND * (1 - leftMs / OFFER_MS)}
          />
        </Svg>
      </View>
      <Text color={color} allowFontScaling={false} style={tw`text-2xl font-bold`}>
        {count}
      </Text>
    </View>
  );
}
