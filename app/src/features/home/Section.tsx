import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '../../shared/theme';
import { Text } from '../../shared/ui';

/** One kind of search result under its title. */
export const Section = ({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement => (
  <View>
    <Text role="heading" variant="overline" color="muted" style={tw`pb-1 pt-4`}>
      {title}
    </Text>
    {children}
  </View>
);
