import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { colors } from '../theme';

interface Props {
  /** Read out; not shown. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

// react-native-web draws a small teal switch of its own.
const IN_BROWSER = Platform.select({
  web: { activeThumbColor: colors.white, style: { width: 56, height: 30 } },
});

export const Toggle = ({ label, value, onChange, disabled }: Props): ReactElement => (
  <Switch
    aria-label={label}
    value={value}
    onValueChange={onChange}
    disabled={disabled}
    hitSlop={10}
    trackColor={{ false: colors.disabled, true: colors.live }}
    thumbColor={colors.white}
    {...IN_BROWSER}
  />
);
