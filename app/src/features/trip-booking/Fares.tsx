import { VEHICLE_CLASSES, type VehicleClass } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { errorText, isUnanswered } from '../../shared/api';
import { useCommon, useFormat, useUiLanguage } from '../../shared/i18n';
import { VEHICLE_ICONS } from '../../shared/services';
import { tw } from '../../shared/theme';
import { Button, Callout, Icon, Tap, Text } from '../../shared/ui';
import { useStrings } from './strings';
import { fareOf, type Trip } from './use-trip';

interface Props {
  trip: Trip;
  needsCar: boolean;
}

function ClassCard({ trip, needsCar, value }: Props & { value: VehicleClass }): ReactElement {
  const t = useStrings();
  const format = useFormat();
  const name = useCommon()(value);
  const selected = value === trip.vehicleClass;
  const tooSmall = needsCar && value === 'bike';
  const fareVnd = fareOf(trip.quote, value);
  const price = tooSmall ? t('tooSmall') : fareVnd !== undefined && format.money(fareVnd);
  return (
    <Tap
      role="radio"
      aria-label={price ? `${name}, ${price}` : name}
      aria-checked={selected}
      disabled={tooSmall}
      onPress={() => trip.setVehicleClass(value)}
      style={[
        tw`flex-1 items-center rounded-2xl border-2 px-0.5 pb-2 pt-1`,
        selected ? tw`border-primary bg-blue-50` : tw`border-line bg-white`,
      ]}
    >
      <Icon
        name={VEHICLE_ICONS[value]}
        size={34}
        color={tooSmall ? 'disabled' : selected ? 'primary' : 'soft'}
      />
      <Text variant="caption" color="soft" style={tw`text-center font-medium`}>
        {name}
      </Text>
      {price ? (
        <Text
          variant="label"
          color={tooSmall ? 'muted' : selected ? 'price' : 'ink'}
          style={[tw`text-center`, !tooSmall && tw`font-bold`]}
        >
          {price}
        </Text>
      ) : (
        <View style={tw`my-1 h-3 w-16 rounded bg-line`} />
      )}
    </Tap>
  );
}

/** The three classes with their exact fares, or why this trip has none. */
export function Fares(props: Props): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const language = useUiLanguage();
  const { quote, quoteError, requote } = props.trip;
  if (quoteError)
    return (
      <Callout tone="danger" text={errorText(quoteError, language)}>
        {isUnanswered(quoteError) && (
          <Button compact variant="outline" label={common('retry')} onPress={requote} />
        )}
      </Callout>
    );
  return (
    <View style={tw`gap-1.5`}>
      <View role="radiogroup" aria-label={t('vehicle')} style={tw`flex-row gap-2`}>
        {VEHICLE_CLASSES.map((value) => (
          <ClassCard key={value} {...props} value={value} />
        ))}
      </View>
      <Text variant="caption" color="muted" style={tw`min-h-4 text-center`}>
        {quote && t('fareDistance', { distance: format.distance(quote.distanceKm) })}
      </Text>
    </View>
  );
}
