import type { LatLng, Point } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWhereabouts } from '../device';
import { useCommon } from '../i18n';
import { colors, tw } from '../theme';
import { IconButton, Row, SearchBox, Text } from '../ui';
import { LocationNote } from './LocationNote';
import type { PinStart } from './PinStep';
import { useStrings } from './strings';
import { KnownPlaces, PlaceResults, useAddressSearch } from './suggestions';

interface Props {
  title: string;
  near: LatLng | null | undefined;
  typed: string;
  onType: (typed: string) => void;
  onPick: (point: Point) => void;
  onPin: (start?: PinStart) => void;
  onClose: () => void;
}

/** A phone's fix can be a street off, so it opens the pin there for the user to confirm. */
function MyLocationRow({ onPin }: Pick<Props, 'onPin'>): ReactElement {
  const t = useStrings();
  const { status, locate } = useWhereabouts();
  const [locating, setLocating] = useState(false);
  const pinMyLocation = async (): Promise<void> => {
    setLocating(true);
    const found = await locate();
    setLocating(false);
    if (found.status === 'found') onPin({ centre: found.position });
  };
  return (
    <>
      {status !== 'denied' && status !== 'abroad' && (
        <Row
          icon="crosshair"
          color="price"
          title={t('myLocation')}
          right={locating ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
          onPress={pinMyLocation}
        />
      )}
      <LocationNote status={status} />
    </>
  );
}

export function SearchStep(props: Props): ReactElement {
  const { title, near, typed, onType, onPick, onPin, onClose } = props;
  const t = useStrings();
  const common = useCommon();
  const { top, bottom } = useSafeAreaInsets();
  const search = useAddressSearch(typed, near);

  return (
    <View style={[tw`flex-1`, { paddingTop: top }]}>
      <View style={tw`min-h-15 flex-row items-center gap-1 pl-1.5 pr-4`}>
        <IconButton icon="arrow-left" label={common('back')} onPress={onClose} />
        <Text variant="barTitle" style={tw`flex-1`}>
          {title}
        </Text>
      </View>
      <View style={tw`px-4 pb-2`}>
        <SearchBox autoFocus label={t('search')} value={typed} onChangeText={onType} />
      </View>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[tw`px-4`, { paddingBottom: bottom + 16 }]}
      >
        {!search.foundNothing && (
          <Row icon="map" color="price" title={t('placePin')} onPress={() => onPin()} />
        )}
        {typed.trim() ? (
          <PlaceResults
            search={search}
            onPick={onPick}
            onPin={(unplaced) => onPin(unplaced && { centre: unplaced, unplaced })}
          />
        ) : (
          <>
            <MyLocationRow onPin={onPin} />
            <KnownPlaces onPick={onPick} />
          </>
        )}
      </KeyboardAwareScrollView>
    </View>
  );
}
