import type { Role } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommon } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Icon, Labelled, Tap, Text } from '../../shared/ui';
import { useStrings } from './strings';

const CHOICES = [
  ['customer', 'user'],
  ['driver', 'steering'],
  ['merchant', 'storefront-outline'],
  ['business', 'briefcase'],
] as const;

export function RoleChoice(props: { value: Role; onChange: (role: Role) => void }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  return (
    <Labelled label={t('role')} hint={t('roleFixed')}>
      <View role="radiogroup" aria-label={t('role')} style={tw`gap-2`}>
        {CHOICES.map(([role, icon]) => {
          const chosen = role === props.value;
          return (
            <Tap
              key={role}
              role="radio"
              aria-label={common(role)}
              aria-checked={chosen}
              accessibilityHint={t(`${role}Hint`)}
              onPress={() => props.onChange(role)}
              style={[
                tw`flex-row items-center gap-3 rounded-xl border px-4 py-2.5`,
                chosen ? tw`border-primary bg-blue-50` : tw`border-line bg-white`,
              ]}
            >
              <Icon name={icon} color={chosen ? 'price' : 'soft'} />
              <View style={tw`flex-1`}>
                <Text variant="cardTitle">{common(role)}</Text>
                <Text color="soft">{t(`${role}Hint`)}</Text>
              </View>
              <Icon
                name={chosen ? 'check-circle' : 'circle'}
                color={chosen ? 'price' : 'disabled'}
              />
            </Tap>
          );
        })}
      </View>
    </Labelled>
  );
}
