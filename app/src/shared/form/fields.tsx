import { formatPhone, readAmount, readPhone } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { formatWithMask } from 'react-native-mask-input';
import { useFormat, useUiLanguage } from '../i18n';
import { ChoiceGroup, Input, Labelled, type InputProps, type Option } from '../ui';
import { useField, type FieldProps } from './use-field';

type TextFieldProps<Typed extends FieldValues, Clean> = FieldProps<Typed, Clean> &
  Omit<InputProps, 'value' | 'error'>;

/** Holds exactly what was typed: rewriting it would break Vietnamese keyboards mid-word. */
export function TextField<Typed extends FieldValues, Clean>(
  props: TextFieldProps<Typed, Clean>,
): ReactElement {
  const { control, name, ...input } = props;
  const { ref, value, onChange, onBlur, error } = useField(control, name);
  return (
    <Input
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...input}
    />
  );
}

/** Whole dong. Below the field it shows how what was typed is understood. */
export function AmountField<Typed extends FieldValues, Clean>(
  props: TextFieldProps<Typed, Clean>,
): ReactElement {
  const format = useFormat();
  const language = useUiLanguage();
  const amount = readAmount(String(useWatch({ control: props.control, name: props.name }) ?? ''));
  return (
    <TextField
      inputMode="numeric"
      suffix={language === 'vi' ? '₫' : 'VND'}
      {...props}
      hint={amount ? `= ${format.money(amount)}` : props.hint}
    />
  );
}

const PHONE_MASK = [...'#### ### ###'].map((mark) => (mark === '#' ? /\d/ : mark));

/** Only what fits the mask goes through it: it would clip `+84…` into someone else's number. */
function maskPhone(typed: string): string {
  const whole = readPhone(typed);
  if (whole) return formatPhone(whole);
  const fits = /^0\d{0,9}$/.test(typed.replaceAll(' ', ''));
  return fits ? formatWithMask({ text: typed, mask: PHONE_MASK }).masked : typed;
}

export function PhoneField<Typed extends FieldValues, Clean>(
  props: TextFieldProps<Typed, Clean>,
): ReactElement {
  const { onChange } = useField(props.control, props.name);
  return (
    <TextField
      inputMode="tel"
      placeholder="0912 345 678"
      onChangeText={(typed) => onChange(maskPhone(typed))}
      {...props}
    />
  );
}

/** Chips for one value or, when the field holds a list, for several. */
export function ChoiceField<Typed extends FieldValues, Clean, Value>(
  props: FieldProps<Typed, Clean> & { options: readonly Option<Value>[] },
): ReactElement {
  const { control, name, label, hint, options } = props;
  const { value, onChange, error } = useField(control, name);
  const choose = (tapped: Value): void => {
    if (!Array.isArray(value)) return onChange(tapped);
    const others = (value as Value[]).filter((chosen) => chosen !== tapped);
    onChange(value.includes(tapped) ? others : [...others, tapped]);
  };
  return (
    <Labelled label={label} hint={hint} error={error}>
      <ChoiceGroup<Value> label={label} options={options} value={value} onChange={choose} />
    </Labelled>
  );
}
