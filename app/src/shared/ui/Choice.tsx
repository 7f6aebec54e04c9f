import { LANGUAGES } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { languageChosen, useCommon, useUiLanguage } from '../i18n';
import { useAppDispatch } from '../store';
import { tw } from '../theme';
import { Tap, type Styled } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, selected = false, icon, disabled, role = 'button' } = props;
  const color = selected ? 'white' : disabled ? 'disabled' : 'soft';
  return (
    <Tap
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        tw`flex-row items-center justify-center gap-1.5 rounded-full border px-4`,
        selected ? tw`border-primary bg-primary` : tw`border-line bg-chip`,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Tap>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

interface ChoiceProps<Value> extends Styled {
  /** Read out for the group; not shown. */
  label: string;
  options: readonly Option<Value>[];
  /** A list makes the chips checkboxes; `onChange` then gives the one that was tapped. */
  value: Value | readonly Value[] | null | undefined;
  onChange: (value: Value) => void;
  /** One line that scrolls sideways, for filters. Otherwise the chips wrap. */
  strip?: boolean;
}

export function ChoiceGroup<Value>(props: ChoiceProps<Value>): ReactElement {
  const { label, options, value, onChange, strip, style } = props;
  const many = Array.isArray(value);
  const group = (
    <View
      role={many ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[tw`flex-row gap-2`, !strip && tw`flex-wrap`, style]}
    >
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          {...chip}
          role={many ? 'checkbox' : 'radio'}
          selected={many ? value.includes(option) : value === option}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
  if (!strip) return group;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={tw`grow-0 shrink-0`}>
      {group}
    </ScrollView>
  );
}

const LANGUAGE_NAMES = { vi: 'Tiếng Việt', en: 'English' };

export function LanguageChoice({ style }: Styled): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ChoiceGroup
      label={useCommon()('language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={useUiLanguage()}
      onChange={(language) => dispatch(languageChosen(language))}
      style={style}
    />
  );
}
