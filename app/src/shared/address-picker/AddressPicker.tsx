import { HO_CHI_MINH_CITY, type LatLng, type Point } from '@multiservice/domain';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useWhereabouts } from '../device';
import { phoneColumn, tw } from '../theme';
import { LocationNote } from './LocationNote';
import { PinStep, type PinStart } from './PinStep';
import { SearchStep } from './SearchStep';

export interface PickerProps {
  title: string;
  /** The colour of the pin. */
  kind?: 'pickup' | 'dropoff';
  /** The point chosen so far, where the pin starts. */
  value?: Point | null;
  /** Where to search around, such as a trip's other end. By default the phone's location. */
  near?: LatLng | null;
  /** Opens on the map, not on the search. */
  startOnPin?: boolean;
  /** With `startOnPin`: a search result whose house number is not on the map. */
  unplaced?: Point;
  /** `onClose` follows it. */
  onPick: (point: Point) => void;
  onClose: () => void;
}

/** Chooses an address by search or by pin. It covers the screen for as long as it is rendered. */
export function AddressPicker(props: PickerProps): ReactElement {
  const { title, kind = 'dropoff', value, startOnPin, unplaced, onClose } = props;
  const { status, position } = useWhereabouts();
  const near = props.near ?? (status === 'found' ? position : null);
  const usualStart = { centre: unplaced ?? value ?? near ?? HO_CHI_MINH_CITY, unplaced };
  const [typed, setTyped] = useState('');
  const [pinStart, setPinStart] = useState<PinStart | null>(startOnPin ? usualStart : null);
  const back = (): void => (pinStart && !startOnPin ? setPinStart(null) : onClose());
  const pick = (point: Point): void => {
    props.onPick(point);
    onClose();
  };
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={back}>
      <StatusBar style="dark" />
      <SafeAreaProvider style={tw`bg-navy`}>
        <View style={[phoneColumn, tw`bg-white`]}>
          {pinStart ? (
            <PinStep
              {...pinStart}
              kind={kind}
              note={
                pinStart.centre === HO_CHI_MINH_CITY &&
                status === 'abroad' && <LocationNote status={status} />
              }
              onPick={pick}
              onBack={back}
            />
          ) : (
            <SearchStep
              title={title}
              near={near}
              typed={typed}
              onType={setTyped}
              onPick={pick}
              onPin={(start) => setPinStart(start ?? usualStart)}
              onClose={onClose}
            />
          )}
        </View>
      </SafeAreaProvider>
    </Modal>
  );
}
