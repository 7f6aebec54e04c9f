import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useCommon } from '../../shared/i18n';
import { useStack } from '../../shared/routes';
import { openService, SERVICE_ICONS } from '../../shared/services';
import { gradients, shadows, tw } from '../../shared/theme';
import { Icon, Tap, Text, Wash } from '../../shared/ui';
import { SERVICES } from './catalogue';
import { useStrings } from './strings';

const STAGGER_MS = 40;

export function Tiles(): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const stack = useStack();
  return (
    <View role="list" aria-label={t('services')} style={tw`-m-1.25 flex-row flex-wrap`}>
      {SERVICES.map((type, index) => (
        <Animated.View
          key={type}
          role="listitem"
          entering={FadeInDown.delay(index * STAGGER_MS)}
          style={tw`w-1/2 p-1.25`}
        >
          <Tap
            aria-label={common(type)}
            accessibilityHint={t(type)}
            onPress={() => openService(stack, type)}
            style={[tw`grow rounded-2xl`, shadows.floating]}
          >
            <Wash
              gradient={gradients[type]}
              style={tw`min-h-17 grow flex-row items-center gap-2.5 rounded-2xl border border-white/15 py-2 pl-3 pr-1`}
            >
              <Icon name={SERVICE_ICONS[type]} size={26} color="white" />
              <View style={tw`flex-1`}>
                <Text color="white" style={tw`text-[15px] font-bold`}>
                  {common(type)}
                </Text>
                <Text variant="caption" color="white">
                  {t(type)}
                </Text>
              </View>
            </Wash>
          </Tap>
        </Animated.View>
      ))}
    </View>
  );
}
