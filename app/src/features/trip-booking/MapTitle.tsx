import type { Directions, TripType } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommon, useFormat } from '../../shared/i18n';
import { shadows, tw } from '../../shared/theme';
import { BackButton, Text } from '../../shared/ui';
import { useStrings } from './strings';

interface Props {
  type: TripType;
  route: Directions | undefined;
}

/** The road's length is told here, by the line it measures, and the fare's beside the fares. */
export function MapTitle({ type, route }: Props): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  return (
    <View pointerEvents="box-none" style={tw`flex-row items-start gap-3 px-3`}>
      <BackButton floating />
      <View
        style={[
          tw`min-h-11 shrink justify-center rounded-2xl bg-white px-4 py-1`,
          shadows.floating,
        ]}
      >
        <Text role="heading" variant={route?.byRoad ? 'label' : 'cardTitle'}>
          {common(type)}
        </Text>
        {route?.byRoad && (
          <Text variant="caption" color="soft">
            {t('byRoad', {
              distance: format.distance(route.distanceM / 1000),
              minutes: Math.ceil(route.durationS / 60),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}
