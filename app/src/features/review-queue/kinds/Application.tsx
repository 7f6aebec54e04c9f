import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommon } from '../../../shared/i18n';
import { tw } from '../../../shared/theme';
import { Fact, IconButton, Photo, Tap } from '../../../shared/ui';
import { useStrings } from '../strings';
import type { DetailsProps } from './props';

function DocumentPhoto({ url }: { url: string }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const { top } = useSafeAreaInsets();
  const [enlarged, setEnlarged] = useState(false);
  const close = (): void => setEnlarged(false);
  const photo = { url, label: t('document'), icon: 'file-text' } as const;
  return (
    <>
      <Tap aria-label={t('enlarge')} onPress={() => setEnlarged(true)}>
        <Photo {...photo} style={tw`h-36`} />
      </Tap>
      {enlarged && (
        <Modal statusBarTranslucent aria-label={t('document')} onRequestClose={close}>
          <View style={tw`flex-1 bg-navy`}>
            <Photo {...photo} fit="contain" style={tw`flex-1 rounded-none bg-navy`} />
            <IconButton
              floating
              icon="x"
              label={common('close')}
              onPress={close}
              style={[tw`absolute right-4`, { top: top + 12 }]}
            />
          </View>
        </Modal>
      )}
    </>
  );
}

export function ApplicationDetails({ item }: DetailsProps): ReactElement | null {
  const t = useStrings();
  const common = useCommon();
  if (!item.user.provider) return null;
  const { serviceTypes, vehicleClass, plate, businessName, premises, docPhotoUrl } =
    item.user.provider;
  return (
    <>
      <Fact label={t('services')} value={serviceTypes.map((type) => common(type)).join(', ')} />
      {vehicleClass && <Fact label={t('vehicle')} value={common(vehicleClass)} />}
      {plate && <Fact label={t('plate')} value={plate} />}
      {businessName && <Fact label={t('businessName')} value={businessName} />}
      {premises && <Fact label={t('address')} value={premises.address} />}
      <DocumentPhoto url={docPhotoUrl} />
    </>
  );
}
