import { point, savedPlace, type SavedPlace } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { AddressField } from '../../shared/address-picker';
import { newId } from '../../shared/device';
import { TextField, useZodForm } from '../../shared/form';
import { useCommon } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Chip, ConfirmDialog } from '../../shared/ui';
import { useEditPlaceMutation, useSavePlaceMutation } from './api';
import { useStrings } from './strings';

const SUGGESTED = [
  ['home', 'home'],
  ['work', 'briefcase'],
] as const;

const placeForm = z
  .object({ label: savedPlace.shape.label, at: point })
  .transform(({ label, at }) => ({ ...at, label }));

/** Renames or moves a saved place or, without one, adds it. */
export function PlaceDialog(props: { place?: SavedPlace; onClose: () => void }): ReactElement {
  const { place, onClose } = props;
  const t = useStrings();
  const common = useCommon();
  const [id] = useState(newId);
  const [savePlace] = useSavePlaceMutation();
  const [editPlace] = useEditPlaceMutation();
  const form = useZodForm(placeForm, {
    label: place?.label ?? '',
    at: place && { ...place, label: null },
  });
  const save = async (): Promise<boolean> => {
    let saved = false;
    await form.handleSubmit(async (named) => {
      await (
        place ? editPlace({ placeId: place.id, ...named }) : savePlace({ id, ...named })
      ).unwrap();
      saved = true;
    })();
    return saved;
  };
  return (
    <ConfirmDialog
      title={t(place ? 'editPlace' : 'addPlace')}
      confirmLabel={common('save')}
      onConfirm={save}
      onClose={onClose}
    >
      <AddressField control={form.control} name="at" label={t('address')} />
      <TextField control={form.control} name="label" label={t('placeName')} />
      <View style={tw`flex-row gap-2`}>
        {SUGGESTED.map(([name, icon]) => (
          <Chip
            key={name}
            icon={icon}
            label={t(name)}
            onPress={() => form.setValue('label', t(name), { shouldValidate: true })}
          />
        ))}
      </View>
    </ConfirmDialog>
  );
}
