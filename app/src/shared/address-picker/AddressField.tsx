import type { Point } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useField, type FieldProps } from '../form';
import { tw } from '../theme';
import { Icon, Labelled, Tap, Text } from '../ui';
import { AddressPicker, type PickerProps } from './AddressPicker';
import { nameOf, restOf } from './places';
import { useStrings } from './strings';

interface Props extends Pick<PickerProps, 'kind' | 'value' | 'near'> {
  label: string;
  hint?: string;
  error?: string;
  onChange: (point: Point) => void;
}

/** Looks like a text field and opens the picker. Its accessible name is "label: address". */
export function AddressButton({ label, hint, error, onChange, ...picker }: Props): ReactElement {
  const { value, kind = 'dropoff' } = picker;
  const t = useStrings();
  const [open, setOpen] = useState(false);
  const shown = value ? nameOf(value) : t('choose');
  const rest = value && restOf(value);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Tap
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[
          tw`min-h-12.5 flex-row items-center gap-3 rounded-xl border bg-white px-4 py-2`,
          error ? tw`border-danger` : tw`border-slate-300`,
        ]}
      >
        <Icon name="map-pin" size={18} color={kind} />
        <View style={tw`flex-1`}>
          <Text numberOfLines={1} color={value ? 'ink' : 'muted'} style={tw`text-base`}>
            {shown}
          </Text>
          {Boolean(rest) && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {rest}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" size={18} color="muted" />
      </Tap>
      {open && (
        <AddressPicker {...picker} title={label} onPick={onChange} onClose={() => setOpen(false)} />
      )}
    </Labelled>
  );
}

/** `AddressButton` as a field of a form. */
export function AddressField<Typed extends FieldValues, Clean>(
  props: FieldProps<Typed, Clean> & Pick<Props, 'kind' | 'near'>,
): ReactElement {
  const { control, name, ...input } = props;
  const { value, onChange, error } = useField(control, name);
  return <AddressButton {...input} value={value} onChange={onChange} error={error} />;
}
