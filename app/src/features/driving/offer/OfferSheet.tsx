import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { api, errorText, isUnanswered } from '../../../shared/api';
import { useCommon, useFormat, useUiLanguage } from '../../../shared/i18n';
import { TripMap } from '../../../shared/map';
import { useAppDispatch } from '../../../shared/store';
import { shadows, tw } from '../../../shared/theme';
import { Button, Callout, showToast, Text, useShowError } from '../../../shared/ui';
import { useAcceptOfferMutation, useDeclineOfferMutation } from '../api';
import { ParcelRow, Payment, Stop } from '../facts';
import { OwnMarker } from '../position/OwnMarker';
import { useStrings } from '../strings';
import { Countdown } from './Countdown';
import { Overlay } from './Overlay';
import { offerClosed, offerRanOut, type OpenOffer } from './slice';

// The library's own is announced as a slider, and this sheet does not move.
const Backing = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, tw`rounded-t-3xl bg-white`, shadows.floating]} />
);

function Answers({ orderId }: { orderId: string }): ReactElement {
  const common = useCommon();
  const language = useUiLanguage();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const [sendAccept, { isLoading }] = useAcceptOfferMutation();
  const [sendDecline] = useDeclineOfferMutation();
  const [failure, setFailure] = useState<string>();

  async function accept(): Promise<void> {
    setFailure(undefined);
    const { error } = await sendAccept({ orderId });
    if (isUnanswered(error)) {
      // It may have gone through, and accepting again is safe.
      dispatch(api.util.invalidateTags([{ type: 'Order', id: 'active' }]));
      return setFailure(errorText(error, language));
    }
    if (error) showError(error);
    dispatch(offerClosed(orderId));
  }
  // If this never arrives, the offer runs out, which comes to the same.
  function decline(): void {
    void sendDecline({ orderId });
    dispatch(offerClosed(orderId));
  }
  return (
    <>
      {failure && <Callout tone="danger" text={failure} />}
      <View style={tw`flex-row gap-3`}>
        <Button
          variant="outline"
          label={common('decline')}
          disabled={isLoading}
          onPress={decline}
          style={tw`min-h-14 flex-1`}
        />
        <Button
          needsConnection
          label={common('accept')}
          busy={isLoading}
          onPress={accept}
          style={tw`min-h-14 flex-2`}
        />
      </View>
    </>
  );
}

export function OfferSheet({ offer, endsAt }: OpenOffer): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const { money, distance } = useFormat();
  const dispatch = useAppDispatch();
  const { top, bottom } = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  useEffect(() => Keyboard.dismiss(), []);
  const runOut = (): void => {
    dispatch(offerRanOut());
    showToast(t('offerMissed'), 'neutral');
  };
  return (
    <Overlay label={t('newJob')}>
      <StatusBar style="dark" />
      <TripMap pickup={offer.pickup} insets={{ top, bottom: sheetHeight }}>
        <OwnMarker target={offer.pickup} />
      </TripMap>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={top}
        handleComponent={null}
        backgroundComponent={Backing}
        enableContentPanningGesture={false}
        overDragResistanceFactor={0}
      >
        <BottomSheetScrollView>
          <View
            onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
            style={[tw`gap-4 px-5 pt-5`, { paddingBottom: bottom + 20 }]}
          >
            <View style={tw`flex-row items-center gap-3`}>
              <View style={tw`flex-1`}>
                <Text variant="overline" color="muted">
                  {t('newJob')} · {common(offer.type)}
                </Text>
                <Text variant="amount">{money(offer.payVnd)}</Text>
                <Text color="success" variant="label">
                  {t('allYours')}
                </Text>
              </View>
              <Countdown endsAt={endsAt} onEnd={runOut} />
            </View>
            <View style={tw`rounded-2xl border border-line p-4`}>
              <Stop
                kind="pickup"
                joined
                caption={t('pickupAway', { distance: distance(offer.pickupKm) })}
                title={offer.pickup.address}
              />
              <Stop
                kind="dropoff"
                caption={t('dropoffAfter', { distance: distance(offer.distanceKm) })}
                title={offer.dropoffArea}
              />
            </View>
            <ParcelRow {...offer} />
            <Payment {...offer} shopVnd={offer.totalVnd - offer.payVnd} />
            <Answers orderId={offer.orderId} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}
