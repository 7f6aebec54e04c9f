import { useState, type ComponentType, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors, tw } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { useStrings } from './strings';
import { Text } from './Text';

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above any control, and its error or hint below. */
export const Labelled = ({ label, hint, error, children }: LabelledProps): ReactElement => (
  <View style={tw`gap-1.5`}>
    <Text variant="label" color="soft">
      {label}
    </Text>
    {children}
    {error ? (
      <Text role="alert" color="danger">
        {error}
      </Text>
    ) : (
      Boolean(hint) && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )
    )}
  </View>
);

// A line height would push a single line off centre on iOS. The frame shows the focus.
const TYPED_TEXT = {
  flex: 1,
  minWidth: 0,
  fontSize: 16,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

export interface InputProps extends TextInputProps, Omit<LabelledProps, 'children'> {
  suffix?: string;
  /** Another text input to draw, such as a bottom sheet's. */
  as?: ComponentType<TextInputProps>;
  ref?: Ref<TextInput>;
}

export function Input(props: InputProps): ReactElement {
  const { label, hint, error, suffix, as, onFocus, onBlur, style, ...rest } = props;
  const Field = (as ?? TextInput) as typeof TextInput;
  const [focused, setFocused] = useState(false);
  const border = error ? 'border-danger' : focused ? 'border-primary' : 'border-slate-300';
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={tw`flex-row items-center rounded-xl border bg-white ${border}`}>
        <Field
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          textAlignVertical={rest.multiline ? 'top' : 'center'}
          style={[
            TYPED_TEXT,
            tw`px-4 py-3 text-ink`,
            { minHeight: rest.multiline ? 88 : 48 },
            style,
          ]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
        {suffix && (
          <Text color="muted" style={tw`pr-4`}>
            {suffix}
          </Text>
        )}
      </View>
    </Labelled>
  );
}

interface SearchProps extends TextInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Translucent, for a navy page or a gradient header. */
  onDark?: boolean;
}

export function SearchBox({ label, onDark, ...rest }: SearchProps): ReactElement {
  const t = useStrings();
  const quiet = onDark ? 'pale' : 'muted';
  return (
    <View
      style={[
        tw`flex-row items-center rounded-2xl border pl-4`,
        onDark ? tw`border-white/20 bg-slate-900/30` : tw`border-slate-300 bg-white`,
      ]}
    >
      <Icon name="search" size={18} color={quiet} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors[quiet]}
        autoCorrect={false}
        enterKeyHint="search"
        style={[TYPED_TEXT, tw`min-h-12 px-3`, onDark ? tw`text-white` : tw`text-ink`]}
        {...rest}
      />
      {rest.value !== '' && (
        <IconButton
          icon="x"
          label={t('clear')}
          color={quiet}
          onPress={() => rest.onChangeText('')}
        />
      )}
    </View>
  );
}
