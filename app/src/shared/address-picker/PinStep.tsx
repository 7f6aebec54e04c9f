import { isInVietnam, REFUSALS, type LatLng, type Point } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommon, useUiLanguage } from '../i18n';
import { TripMap } from '../map';
import { shadows, tw } from '../theme';
import { Button, Callout, IconButton, Row, Text } from '../ui';
import { nameOf, restOf, useAddressAt } from './places';
import { useStrings } from './strings';

export interface PinStart {
  centre: LatLng;
  /** An address whose house number is not on the map. It keeps its name wherever the pin goes. */
  unplaced?: Point;
}

interface Props extends PinStart {
  kind: 'pickup' | 'dropoff';
  note: ReactElement | false;
  onPick: (point: Point) => void;
  onBack: () => void;
}

export function PinStep({ centre, unplaced, kind, note, onPick, onBack }: Props): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const language = useUiLanguage();
  const { top, bottom } = useSafeAreaInsets();
  const [pin, setPin] = useState<LatLng | null>(centre);
  const named = useAddressAt(unplaced ? null : pin);
  const point = unplaced && pin ? { ...unplaced, lat: pin.lat, lng: pin.lng } : named;
  const abroad = pin !== null && !isInVietnam(pin);
  return (
    <View style={tw`flex-1`}>
      <View style={tw`-mb-6 flex-1`}>
        <TripMap
          pin={kind}
          centre={centre}
          insets={{ top, bottom: 24 }}
          onPinMove={() => setPin(null)}
          onPinRest={setPin}
        />
        <IconButton
          floating
          icon="arrow-left"
          label={common('back')}
          onPress={onBack}
          style={[tw`absolute left-4`, { top: top + 8 }]}
        />
      </View>
      <View
        style={[
          tw`gap-2 rounded-t-3xl bg-white p-4`,
          shadows.floating,
          { paddingBottom: bottom + 16 },
        ]}
      >
        {note}
        {unplaced ? <Callout text={t('needsPin')} /> : <Text color="muted">{t('movePin')}</Text>}
        {/* A fixed height keeps the map from resizing under the user's finger. */}
        <View aria-live="polite" style={tw`min-h-20 justify-center`}>
          {abroad ? (
            <Callout tone="warning" text={REFUSALS.outside_vietnam[language]} />
          ) : (
            <Row
              icon="map-pin"
              title={point ? nameOf(point) : t('naming')}
              detail={point && restOf(point)}
            />
          )}
        </View>
        <Button
          label={t('confirmPin')}
          disabled={!point || abroad}
          onPress={() => point && onPick(point)}
        />
      </View>
    </View>
  );
}
