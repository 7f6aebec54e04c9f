import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SERVER_URL } from '../api';
import { useSession } from '../session';
import { tw } from '../theme';
import type { Styled } from './Button';
import { Icon, type IconName } from './Icon';

interface Props extends Styled {
  /** As the server gave it. Without one, the icon shows. */
  url: string | null | undefined;
  label: string;
  icon?: IconName;
  fit?: 'cover' | 'contain';
}

/** A photo from the server, which shows none without the token. `style` gives its size. */
export function Photo({ url, label, icon = 'image', fit = 'cover', style }: Props): ReactElement {
  const { token } = useSession();
  const source = useMemo(
    // Joining the path to our own server keeps the token from going anywhere else.
    () => ({
      uri: `${SERVER_URL}/${url?.replace(/^\//, '')}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [url, token],
  );
  return (
    <View style={[tw`items-center justify-center overflow-hidden rounded-xl bg-chip`, style]}>
      <Icon name={icon} size={28} color="disabled" />
      {Boolean(url) && (
        <Image
          key={url}
          source={source}
          accessibilityLabel={label}
          contentFit={fit}
          style={tw`absolute inset-0`}
        />
      )}
    </View>
  );
}
