import type { ReactElement } from 'react';
import { errorText, isUnanswered, refusalOf } from '../../shared/api';
import { useUiLanguage } from '../../shared/i18n';
import { useIsAbandoning } from '../../shared/ordering';
import { useStack } from '../../shared/routes';
import { tw } from '../../shared/theme';
import { Button, Callout, Text } from '../../shared/ui';
import { useStrings } from './strings';

/** Why a booking failed and, if no answer came, what has become of it. */
export function Failure({ error }: { error: unknown }): ReactElement {
  const t = useStrings();
  const stack = useStack();
  const language = useUiLanguage();
  const isAbandoning = useIsAbandoning();
  const orderId = refusalOf(error)?.details?.orderId;
  return (
    <Callout tone="danger" text={errorText(error, language)}>
      {isUnanswered(error) && (
        <Text color="danger" style={tw`-mt-1 pl-7`}>
          {t(isAbandoning ? 'checking' : 'nothingBooked')}
        </Text>
      )}
      {typeof orderId === 'string' && (
        <Button
          compact
          variant="outline"
          label={t('showRide')}
          onPress={() => stack.navigate('Tracking', { orderId })}
        />
      )}
    </Callout>
  );
}
