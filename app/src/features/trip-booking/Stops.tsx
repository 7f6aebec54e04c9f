import type { ReactElement } from 'react';
import { View } from 'react-native';
import { nameOf } from '../../shared/address-picker';
import { tw } from '../../shared/theme';
import { IconButton, Tap, Text } from '../../shared/ui';
import { useStrings } from './strings';
import type { Stop, Trip } from './use-trip';

interface Props {
  trip: Trip;
  onChoose: (stop: Stop) => void;
}

function StopField({ trip, onChoose, stop }: Props & { stop: Stop }): ReactElement {
  const t = useStrings();
  const point = trip[stop];
  const isLocating = trip.here || trip.locationStatus === 'unknown';
  const prompt = stop === 'dropoff' ? 'whereTo' : isLocating ? 'locating' : 'choosePickup';
  const shown = point ? nameOf(point) : t(prompt);
  return (
    <Tap
      aria-label={`${t(stop)}: ${shown}`}
      onPress={() => onChoose(stop)}
      style={tw`flex-row items-center gap-3 pl-4 pr-2`}
    >
      <View style={tw`h-3 w-3 rounded-full bg-${stop}`} />
      <Text
        numberOfLines={1}
        color={point ? 'ink' : 'muted'}
        style={[tw`flex-1 text-base`, point && tw`font-semibold`]}
      >
        {shown}
      </Text>
    </Tap>
  );
}

/** The pickup above the drop-off, each opening the address picker. */
export function Stops(props: Props): ReactElement {
  const t = useStrings();
  const { pickup, dropoff, setStops } = props.trip;
  return (
    <View style={tw`flex-row items-center rounded-2xl border border-line bg-page`}>
      <View style={tw`flex-1`}>
        <StopField {...props} stop="pickup" />
        <View style={tw`ml-10 h-px justify-center bg-line`}>
          <View style={tw`absolute -left-[19px] h-5 w-0.5 rounded-full bg-slate-300`} />
        </View>
        <StopField {...props} stop="dropoff" />
      </View>
      {pickup && dropoff && (
        <IconButton
          icon="repeat"
          color="soft"
          label={t('swap')}
          onPress={() => setStops({ pickup: dropoff, dropoff: pickup })}
          style={{ transform: [{ rotate: '90deg' }] }}
        />
      )}
    </View>
  );
}
