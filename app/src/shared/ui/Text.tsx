import type { ReactElement } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import { colors, tw, type Color } from '../theme';

const VARIANTS = {
  amount: tw`text-4xl font-bold`,
  greeting: tw`text-3xl font-bold`,
  title: tw`text-2xl font-bold`,
  barTitle: tw`text-xl font-bold`,
  heading: tw`text-lg font-bold`,
  cardTitle: tw`text-base font-bold`,
  label: tw`text-sm font-semibold`,
  body: tw`text-sm`,
  caption: tw`text-xs`,
  overline: tw`text-xs font-semibold uppercase tracking-wider`,
};
type Variant = keyof typeof VARIANTS;

const HEADINGS: Variant[] = ['greeting', 'title', 'barTitle', 'heading'];

interface Props extends TextProps {
  variant?: Variant;
  color?: Color;
}

export const Text = ({ variant = 'body', color = 'ink', style, ...rest }: Props): ReactElement => (
  <PlainText
    role={HEADINGS.includes(variant) ? 'heading' : undefined}
    maxFontSizeMultiplier={1.6}
    style={[VARIANTS[variant], { color: colors[color] }, style]}
    {...rest}
  />
);
