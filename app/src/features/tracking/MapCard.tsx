import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TripMap, useRoute } from '../../shared/map';
import { shadows, tw } from '../../shared/theme';
import { BackButton, ScreenStatusBar } from '../../shared/ui';
import type { OrderProps } from './parts';

const MARGIN = 12;
const BACK_BUTTON = 44;

interface Props extends OrderProps {
  /** Draws the way ahead of the driver, in place of the trip's own route. */
  driver?: ReactNode;
  children: ReactNode;
}

/** The order's map under a floating card. */
export function MapCard({ order, driver, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState(0);
  const { pickup, dropoff } = order;
  const route = useRoute(driver ? null : pickup, dropoff, order.vehicleClass ?? 'bike');
  return (
    <View style={[tw`flex-1 justify-between`, { paddingTop: top + 8 }]}>
      <ScreenStatusBar />
      <TripMap
        pickup={pickup}
        dropoff={dropoff}
        route={route}
        insets={{ top: top + BACK_BUTTON, bottom: cardHeight + bottom + MARGIN }}
      >
        {driver}
      </TripMap>
      <BackButton floating style={{ marginLeft: MARGIN }} />
      <View
        onLayout={({ nativeEvent }) => setCardHeight(Math.round(nativeEvent.layout.height))}
        style={[
          tw`max-h-[68%] rounded-3xl bg-white`,
          { marginHorizontal: MARGIN, marginBottom: bottom + MARGIN },
          shadows.floating,
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`gap-3 p-4`}
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}
