import type { CatalogItem } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Badge, Button, Card, Photo, Stepper, Text, type IconName } from '../../shared/ui';
import { useStrings } from './strings';
import { mostOf } from './use-cart';

interface Props {
  item: CatalogItem;
  /** Stands in for a missing photo. */
  icon: IconName;
  qty: number;
  /** While the shop is closed or the phone is offline. */
  readOnly: boolean;
  onChange: (qty: number) => void;
}

export function MenuItem({ item, icon, qty, readOnly, onChange }: Props): ReactElement {
  const { name, stock } = item;
  const t = useStrings();
  const format = useFormat();
  const max = readOnly ? 0 : mostOf(item);
  return (
    <Card style={tw`grow gap-1 p-3`}>
      <View style={tw`mb-1`}>
        <Photo url={item.photoUrl} label={name} icon={icon} style={tw`h-28`} />
        {stock !== null && (
          <Badge
            tone={stock ? 'success' : 'danger'}
            label={stock ? t('left', { count: stock }) : t('soldOut')}
            style={tw`absolute left-1.5 top-1.5`}
          />
        )}
      </View>
      <Text variant="label" style={tw`grow`}>
        {name}
      </Text>
      <Text variant="cardTitle" color="price" style={tw`mb-1`}>
        {format.money(item.priceVnd)}
      </Text>
      {qty ? (
        <Stepper name={name} value={qty} min={0} max={max} onChange={onChange} />
      ) : (
        <Button
          compact
          variant="soft"
          icon="plus"
          label={t('add')}
          aria-label={t('addItem', { name })}
          disabled={max === 0}
          onPress={() => onChange(1)}
        />
      )}
    </Card>
  );
}
