import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../i18n';
import { tw, type Color } from '../theme';
import { Tap } from './Button';
import { Icon } from './Icon';
import { useStrings } from './strings';
import { Text } from './Text';

const SCALE = [1, 2, 3, 4, 5];

/** Five stars, which can be tapped when there is an `onChange`. */
export function Stars(props: { value: number; onChange?: (stars: number) => void }): ReactElement {
  const { value, onChange } = props;
  const t = useStrings();
  const star = (count: number, size: number): ReactElement => (
    <Icon key={count} name="star-filled" size={size} color={count <= value ? 'star' : 'disabled'} />
  );
  if (!onChange)
    return (
      <View accessible role="img" aria-label={t('stars', { count: value })} style={tw`flex-row`}>
        {SCALE.map((count) => star(count, 18))}
      </View>
    );
  return (
    <View role="radiogroup" style={tw`flex-row justify-center gap-2`}>
      {SCALE.map((count) => (
        <Tap
          key={count}
          role="radio"
          aria-label={t('stars', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={tw`items-center justify-center`}
        >
          {star(count, 40)}
        </Tap>
      ))}
    </View>
  );
}

/** A provider's average and number of ratings, or "New" before the first. */
export function Rating(props: { average: number; count: number; color?: Color }): ReactElement {
  const t = useStrings();
  const format = useFormat();
  const average = format.number(props.average);
  return (
    <View
      accessible
      role="img"
      aria-label={props.count ? t('rated', { average }) : t('unrated')}
      style={tw`flex-row items-center gap-1`}
    >
      <Icon name="star-filled" size={16} color="star" />
      <Text variant="label" color={props.color ?? 'soft'}>
        {props.count ? `${average} (${format.number(props.count)})` : t('unrated')}
      </Text>
    </View>
  );
}
