import type { ServiceType } from '@multiservice/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SERVICE_ICONS } from '../services';
import { gradients, tw, type Color, type Gradient } from '../theme';
import { Tap, type Styled } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Holder extends Styled {
  children?: ReactNode;
}

interface CardProps extends Holder {
  onPress?: () => void;
  'aria-label'?: string;
}

export function Card({ style, onPress, ...rest }: CardProps): ReactElement {
  const look = [tw`gap-3 rounded-2xl border border-line bg-white p-4`, style];
  return onPress ? (
    <Tap style={look} onPress={onPress} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

/** A diagonal gradient, as on tiles and headers. */
export const Wash = ({ gradient, ...rest }: Holder & { gradient: Gradient }): ReactElement => (
  <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...rest} />
);

/** A service's icon on its gradient. */
export const ServiceMark = ({ type }: { type: ServiceType }): ReactElement => (
  <Wash gradient={gradients[type]} style={tw`h-10 w-10 items-center justify-center rounded-xl`}>
    <Icon name={SERVICE_ICONS[type]} size={20} color="white" />
  </Wash>
);

interface RowProps extends Styled {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of the icon. */
  left?: ReactNode;
  /** In place of the chevron of a row that can be tapped. */
  right?: ReactNode;
  color?: Color;
  onPress?: () => void;
}

export function Row(props: RowProps): ReactElement {
  const { title, detail, icon, left, right, color, onPress, style } = props;
  const look = [tw`flex-row items-center gap-3 py-2`, style];
  const content = (
    <>
      {left}
      {icon && (
        <View style={tw`h-10 w-10 items-center justify-center rounded-xl bg-chip`}>
          <Icon name={icon} size={18} color={color ?? 'soft'} />
        </View>
      )}
      <View style={tw`flex-1`}>
        <Text color={color} numberOfLines={2} style={tw`text-base font-semibold`}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text color="muted" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      {right ?? (onPress && <Icon name="chevron-right" size={18} color="muted" />)}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Tap style={look} onPress={onPress}>
      {content}
    </Tap>
  );
}

/** A name and its value on one line, as on a receipt. */
export function Fact(props: { label: string; value: string; strong?: boolean }): ReactElement {
  const { label, value, strong } = props;
  return (
    <View style={tw`flex-row items-baseline justify-between gap-4`}>
      <Text variant={strong ? 'cardTitle' : 'body'} color={strong ? 'ink' : 'soft'}>
        {label}
      </Text>
      <Text
        variant={strong ? 'cardTitle' : 'label'}
        color={strong ? 'price' : 'ink'}
        style={tw`shrink text-right`}
      >
        {value}
      </Text>
    </View>
  );
}

export const Divider = (): ReactElement => <View style={tw`h-px bg-line`} />;

const TONES = {
  info: { fill: 'bg-tint', text: 'price', icon: 'info' },
  neutral: { fill: 'bg-chip', text: 'soft', icon: 'info' },
  success: { fill: 'bg-success-tint', text: 'success', icon: 'check-circle' },
  warning: { fill: 'bg-warning-tint', text: 'warning', icon: 'alert-triangle' },
  danger: { fill: 'bg-danger-tint', text: 'danger', icon: 'alert-circle' },
} as const;
export type Tone = keyof typeof TONES;

export function Badge(props: { label: string; tone?: Tone } & Styled): ReactElement {
  const { fill, text } = TONES[props.tone ?? 'info'];
  return (
    <View style={[tw`self-start rounded-lg px-2 py-1 ${fill}`, props.style]}>
      <Text variant="caption" color={text} style={tw`font-semibold`}>
        {props.label}
      </Text>
    </View>
  );
}

interface CalloutProps extends Holder {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted message in the flow of a screen. Its children, such as a button, go under the text. */
export function Callout({
  text,
  tone = 'info',
  icon,
  children,
  style,
}: CalloutProps): ReactElement {
  const look = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[tw`gap-2 rounded-xl p-3 ${look.fill}`, style]}
    >
      <View style={tw`flex-row gap-2.5`}>
        <Icon name={icon ?? look.icon} size={18} color={look.text} />
        <Text color={look.text} style={tw`flex-1 font-medium`}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function Avatar({ name, size = 48 }: { name: string; size?: number }): ReactElement {
  // A Vietnamese name ends with the one that its owner goes by.
  const [initial = ''] = name.match(/\p{L}+/gu)?.at(-1) ?? name;
  return (
    <View
      aria-hidden
      style={[tw`items-center justify-center rounded-full bg-tint`, { width: size, height: size }]}
    >
      <Text
        color="price"
        allowFontScaling={false}
        style={[tw`font-bold`, { fontSize: size * 0.4, lineHeight: size * 0.6 }]}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
