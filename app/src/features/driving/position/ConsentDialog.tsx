import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../../../shared/theme';
import { Button, Dialog, Icon, Text } from '../../../shared/ui';
import { useStrings } from '../strings';

export type Consent = 'agree' | 'pin';

const TERMS = [
  ['navigation', 'consentWhen'],
  ['users', 'consentWho'],
  ['eye-off', 'consentEnd'],
] as const;

interface Props {
  offersPin: boolean;
  onAnswer: (consent: Consent | null) => void;
}

/** Comes before the system's own prompt, which does not say who sees the location or until when. */
export function ConsentDialog({ offersPin, onAnswer }: Props): ReactElement {
  const t = useStrings();
  return (
    <Dialog title={t('consentTitle')} onClose={() => onAnswer(null)}>
      {TERMS.map(([icon, term]) => (
        <View key={term} style={tw`flex-row gap-3`}>
          <Icon name={icon} size={18} color="primary" />
          <Text color="soft" style={tw`flex-1`}>
            {t(term)}
          </Text>
        </View>
      ))}
      <View style={tw`gap-2`}>
        <Button label={t('agree')} onPress={() => onAnswer('agree')} />
        {offersPin && (
          <Button
            variant="soft"
            icon="map-pin"
            label={t('setPin')}
            onPress={() => onAnswer('pin')}
          />
        )}
        <Button variant="outline" label={t('notNow')} onPress={() => onAnswer(null)} />
      </View>
    </Dialog>
  );
}
