import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsOffline } from '../device';
import { useCommon } from '../i18n';
import { colors, shadows, tw, type Color } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Styled {
  style?: StyleProp<ViewStyle>;
}

/** Anything tappable: at least 44 points each way, and dimmed while pressed. */
export const Tap = ({ style, ...rest }: Omit<PressableProps, 'style'> & Styled): ReactElement => (
  <Pressable
    role="button"
    style={({ pressed }) => [tw`min-h-11 min-w-11`, style, pressed && tw`opacity-70`]}
    {...rest}
  />
);

const LOOKS = {
  primary: { fill: 'bg-primary', text: 'white' },
  soft: { fill: 'bg-tint', text: 'price' },
  outline: { fill: 'bg-white border border-line', text: 'ink' },
  plain: { fill: '', text: 'price' },
  danger: { fill: 'bg-danger', text: 'white' },
  dangerSoft: { fill: 'bg-danger-tint', text: 'danger' },
  onNavy: { fill: 'bg-white/10 border border-white/20', text: 'white' },
} as const;

interface ButtonProps extends Styled {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** While offline it is disabled and reads "No connection". */
  needsConnection?: boolean;
  'aria-label'?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { variant = 'primary', icon, compact, busy = false, style } = props;
  const common = useCommon();
  const cutOff = useIsOffline() && Boolean(props.needsConnection);
  const disabled = props.disabled || cutOff;
  const label = cutOff ? common('noConnection') : props.label;
  const { fill, text } = disabled
    ? ({ fill: variant === 'plain' ? '' : 'bg-line', text: 'soft' } as const)
    : LOOKS[variant];
  const shownIcon = cutOff ? 'wifi-off' : icon;
  return (
    <Tap
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void props.onPress()}
      style={[
        tw`flex-row items-center justify-center gap-2 rounded-xl px-4 ${fill}`,
        compact ? tw`py-2` : tw`py-3.5`,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!busy && shownIcon && <Icon name={shownIcon} size={18} color={text} />}
      <Text variant={compact ? 'label' : 'cardTitle'} color={text} style={tw`shrink text-center`}>
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends Styled {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: Color;
  /** A white disc, for use over a map. */
  floating?: boolean;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, color, floating, disabled, style } = props;
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[
        tw`h-11 w-11 items-center justify-center rounded-full`,
        floating && [tw`bg-white`, shadows.floating],
        style,
      ]}
    >
      <Icon name={icon} color={disabled ? 'disabled' : color} />
    </Tap>
  );
}
