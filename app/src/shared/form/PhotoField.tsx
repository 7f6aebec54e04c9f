import { routes, type ReplyOf } from '@multiservice/domain';
import * as Picker from 'expo-image-picker';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { api, errorText } from '../api';
import { asFilePart, HAS_CAMERA } from '../device/pictures';
import { useUiLanguage } from '../i18n';
import { tw } from '../theme';
import { Button, Labelled, Photo } from '../ui';
import { useStrings } from '../ui/strings';
import { useField, type FieldProps } from './use-field';

const UPLOAD_TIMEOUT_MS = 90_000;

const PICKING: Picker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.5,
  // An iPhone otherwise hands over HEIC, which the server does not read.
  preferredAssetRepresentationMode: Picker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const { useUploadPhotoMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation<ReplyOf<typeof routes.uploadPhoto>, Picker.ImagePickerAsset>({
      query(picture) {
        const data = new FormData();
        data.append('file', asFilePart(picture));
        return {
          method: routes.uploadPhoto.method,
          url: routes.uploadPhoto.path,
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          data,
        };
      },
    }),
  }),
});

/** Picks or takes a picture and uploads it. The field holds the server's url of it. */
export function PhotoField<Typed extends FieldValues, Clean>(
  props: FieldProps<Typed, Clean>,
): ReactElement {
  const { control, name, label, hint } = props;
  const t = useStrings();
  const language = useUiLanguage();
  const { value, onChange, error } = useField(control, name);
  const [upload, { isLoading }] = useUploadPhotoMutation();
  const [failure, setFailure] = useState<string>();

  const add = async (launch: typeof Picker.launchCameraAsync): Promise<void> => {
    setFailure(undefined);
    try {
      const picture = (await launch(PICKING)).assets?.[0];
      if (picture) onChange((await upload(picture).unwrap()).url);
    } catch (cause) {
      setFailure(errorText(cause, language));
    }
  };
  const take = async (): Promise<void> => {
    if ((await Picker.requestCameraPermissionsAsync()).granted) await add(Picker.launchCameraAsync);
    else setFailure(t('cameraDenied'));
  };

  return (
    <Labelled label={label} hint={hint} error={failure ?? error}>
      <View style={tw`flex-row items-center gap-3`}>
        <Photo url={value} label={label} style={tw`h-24 w-32`} />
        <View style={tw`flex-1 gap-2`}>
          <Button
            compact
            variant="soft"
            icon="image"
            label={t(value ? 'changePhoto' : 'choosePhoto')}
            busy={isLoading}
            onPress={() => add(Picker.launchImageLibraryAsync)}
          />
          {HAS_CAMERA && (
            <Button
              compact
              variant="outline"
              icon="camera"
              label={t('takePhoto')}
              disabled={isLoading}
              onPress={take}
            />
          )}
        </View>
      </View>
    </Labelled>
  );
}
