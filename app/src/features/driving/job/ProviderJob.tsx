import { isActive, type Order } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOrderQuery } from '../../../shared/api';
import { useScreenOn } from '../../../shared/device/tracking';
import { useCommon, useFormat } from '../../../shared/i18n';
import { TripMap } from '../../../shared/map';
import { useParams } from '../../../shared/routes';
import { useUser } from '../../../shared/session';
import { shadows, tw } from '../../../shared/theme';
import {
  BackButton,
  IconButton,
  Page,
  Pending,
  ScreenStatusBar,
  Text,
  useBottomSpace,
} from '../../../shared/ui';
import { OwnMarker } from '../position/OwnMarker';
import { SharingNote } from '../position/SharingNote';
import { useSharing } from '../position/slices';
import { useLocate } from '../position/use-locate';
import { useStrings } from '../strings';
import { JobDetails } from './JobDetails';
import { JobEnd } from './JobEnd';
import { nextStopOf, stageOf } from './stages';
import { StepButton } from './StepButton';

const PANEL_OVERLAP = 24;
const BUTTONS_HEIGHT = 52;

function ActiveJob({ order }: { order: Order }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const { money, distance } = useFormat();
  const { top } = useSafeAreaInsets();
  const bottomSpace = useBottomSpace();
  const locator = useLocate();
  const { isDemo } = useSharing();
  const stop = nextStopOf(order);
  useScreenOn();
  return (
    <View style={tw`flex-1 bg-page`}>
      <ScreenStatusBar />
      <View style={[tw`flex-1`, { marginBottom: -PANEL_OVERLAP }]}>
        <TripMap
          pickup={stop.kind === 'pickup' ? stop.point : null}
          dropoff={order.dropoff}
          insets={{ top: top + BUTTONS_HEIGHT, bottom: PANEL_OVERLAP }}
        >
          <OwnMarker target={stop.point} />
        </TripMap>
        <BackButton floating style={[tw`absolute left-4`, { top: top + 8 }]} />
        {isDemo && (
          <IconButton
            floating
            icon="map-pin"
            label={t('setPin')}
            onPress={locator.choosePin}
            style={[tw`absolute right-4`, { top: top + 8 }]}
          />
        )}
      </View>
      <View style={[tw`max-h-[66%] rounded-t-3xl bg-white`, shadows.floating]}>
        <View style={tw`flex-row items-end gap-3 px-4 pb-3 pt-4`}>
          <View aria-live="polite" style={tw`flex-1`}>
            <Text variant="overline" color="muted">
              {common(order.type)} · {distance(order.distanceKm)}
            </Text>
            <Text variant="barTitle">{t(stageOf(order).title)}</Text>
          </View>
          <Text color="price" style={tw`text-xl font-bold`}>
            {money(order.fareVnd + order.deliveryFeeVnd)}
          </Text>
        </View>
        <ScrollView contentContainerStyle={tw`gap-3 px-4 pb-3`}>
          <SharingNote locator={locator} />
          <JobDetails order={order} />
        </ScrollView>
        <View style={[tw`border-t border-line px-4 pt-3`, { paddingBottom: bottomSpace }]}>
          <StepButton order={order} />
        </View>
      </View>
      {locator.question}
    </View>
  );
}

export function ProviderJob(): ReactElement {
  const t = useStrings();
  const { orderId } = useParams<'ProviderJob'>();
  const { id } = useUser();
  const query = useOrderQuery({ orderId });
  const order = query.currentData;
  if (!order)
    return (
      <Page title={t('currentJob')}>
        <Pending query={query} />
      </Page>
    );
  const isMine = order.providerId === id;
  return isMine && isActive(order.state) ? (
    <ActiveJob key={orderId} order={order} />
  ) : (
    <JobEnd order={order} isMine={isMine} />
  );
}
