import { savedPlace, type SavedPlace } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextField, useZodForm } from '../../shared/form';
import { useCommon } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Chip, ConfirmDialog } from '../../shared/ui';
import { useStrings } from './strings';

interface Props {
  place: SavedPlace;
  onSave: (place: SavedPlace) => Promise<unknown>;
  onClose: () => void;
}

const SUGGESTED = [
  ['home', 'home'],
  ['work', 'briefcase'],
] as const;

export function NameDialog({ place, onSave, onClose }: Props): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const form = useZodForm(savedPlace, place);
  const save = async (): Promise<unknown> =>
    (await form.trigger()) && onSave(savedPlace.parse(form.getValues()));
  return (
    <ConfirmDialog
      title={t('namePlace')}
      message={place.address}
      confirmLabel={common('save')}
      onConfirm={save}
      onClose={onClose}
    >
      <TextField control={form.control} name="label" label={t('placeName')} selectTextOnFocus />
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
