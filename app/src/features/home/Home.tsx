import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useCommon } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { IconButton, Page, SearchBox, Text } from '../../shared/ui';
import { Orders } from './Orders';
import { SearchResults } from './SearchResults';
import { useStrings } from './strings';
import { Tiles } from './Tiles';

export function Home(): ReactElement {
  const t = useStrings();
  const common = useCommon();
  /** Null while the user is not searching. */
  const [typed, setTyped] = useState<string | null>(null);
  const searching = typed !== null;
  const endSearch = useCallback(() => {
    Keyboard.dismiss();
    setTyped(null);
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!searching || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        endSearch();
        return true;
      });
      return () => back.remove();
    }, [searching, endSearch]),
  );

  const header = (
    <>
      <View style={tw`pt-4`}>
        <Text variant="overline" color="pale">
          Multi Service
        </Text>
        <Text variant="greeting" color="white">
          {t('greeting')}
        </Text>
        <Text color="pale">{t('saving')}</Text>
      </View>
      <View style={tw`flex-row items-center gap-1`}>
        {searching && (
          <IconButton
            icon="arrow-left"
            color="white"
            label={common('back')}
            onPress={endSearch}
            style={tw`-ml-2.5`}
          />
        )}
        <View style={tw`flex-1`}>
          <SearchBox
            onDark
            label={t('search')}
            value={typed ?? ''}
            onChangeText={setTyped}
            onFocus={() => setTyped(typed ?? '')}
          />
        </View>
      </View>
    </>
  );

  return (
    <Page navy header={header}>
      {searching ? (
        <SearchResults typed={typed} onDone={endSearch} />
      ) : (
        <>
          <Tiles />
          <Orders />
        </>
      )}
    </Page>
  );
}
