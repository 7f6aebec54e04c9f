import { HO_CHI_MINH_CITY } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AddressPicker, KnownPlaces, LocationNote } from '../../shared/address-picker';
import { TripMap, useRoute } from '../../shared/map';
import { useParams } from '../../shared/routes';
import { tw } from '../../shared/theme';
import { ScreenStatusBar, useBottomSpace } from '../../shared/ui';
import { BookBar } from './BookBar';
import { DetailsDialog, ParcelSummary } from './Details';
import { useDetailsForm } from './details-form';
import { Fares } from './Fares';
import { MapTitle } from './MapTitle';
import { Sheet } from './Sheet';
import { Stops } from './Stops';
import { useStrings } from './strings';
import { useTrip, type Stop } from './use-trip';

const TITLE = { gap: 8, height: 44 };
/** Of the room above the Book button, a list of known places may take this share. */
const PLACES_SHARE = 0.55;

/** Books a ride, a private driver or a goods delivery. */
export function TripBooking(): ReactElement {
  const start = useParams<'TripBooking'>();
  const t = useStrings();
  const form = useDetailsForm(start.type);
  const needsCar = useWatch({ control: form.control, name: 'packageSize' }) === 'large';
  const trip = useTrip(start, needsCar);
  const { pickup, dropoff } = trip;
  const route = useRoute(pickup, trip.quoteError ? null : dropoff, trip.vehicleClass);
  const [editing, setEditing] = useState<Stop | 'details'>();
  const stopEditing = (): void => setEditing(undefined);

  const titleTop = useSafeAreaInsets().top + TITLE.gap;
  const bottomSpace = useBottomSpace();
  const [room, setRoom] = useState(0);
  const [covered, setCovered] = useState(0);
  const top = titleTop + TITLE.height;

  return (
    <View style={tw`flex-1 bg-white`}>
      <ScreenStatusBar />
      <View
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        style={[tw`flex-1 overflow-hidden`, { paddingTop: titleTop }]}
      >
        <TripMap
          centre={trip.here ?? HO_CHI_MINH_CITY}
          pickup={pickup}
          dropoff={dropoff}
          route={route}
          insets={{ top, bottom: covered }}
        />
        <MapTitle type={start.type} route={route} />
        <Sheet
          maxHeight={dropoff ? room - top - TITLE.gap : room * PLACES_SHARE}
          onCover={setCovered}
        >
          <Stops trip={trip} onChoose={setEditing} />
          {!pickup && <LocationNote status={trip.locationStatus} />}
          {!dropoff && <KnownPlaces onPick={(point) => trip.setStops({ dropoff: point })} />}
          {start.type === 'goods' && dropoff && (
            <ParcelSummary form={form} onPress={() => setEditing('details')} />
          )}
          {pickup && dropoff && <Fares trip={trip} needsCar={needsCar} />}
        </Sheet>
      </View>
      <View style={[tw`gap-2.5 border-t border-chip px-4 pt-2.5`, { paddingBottom: bottomSpace }]}>
        <BookBar trip={trip} form={form} onEdit={setEditing} />
      </View>

      {editing === 'details' && <DetailsDialog form={form} onClose={stopEditing} />}
      {editing && editing !== 'details' && (
        <AddressPicker
          title={t(editing)}
          kind={editing}
          value={trip[editing]}
          near={editing === 'dropoff' ? pickup : (trip.here ?? dropoff)}
          onPick={(point) => trip.setStops({ [editing]: point })}
          onClose={stopEditing}
        />
      )}
    </View>
  );
}
