import type { Point } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KnownPlaces } from '../../shared/address-picker';
import { useCommon } from '../../shared/i18n';
import { useStack } from '../../shared/routes';
import { openService } from '../../shared/services';
import { tw } from '../../shared/theme';
import { Card, Row, ServiceMark, Text } from '../../shared/ui';
import { findServices } from './catalogue';
import { FoundMerchants } from './FoundMerchants';
import { FoundOfferings } from './FoundOfferings';
import { FoundPlaces } from './FoundPlaces';
import { Section } from './Section';
import { useStrings } from './strings';

interface Props {
  typed: string;
  /** A result was opened, so the search is over. */
  onDone: () => void;
}

function FoundServices({ typed, onDone }: Props): ReactElement | null {
  const t = useStrings();
  const common = useCommon();
  const stack = useStack();
  const found = findServices(typed);
  if (found.length === 0) return null;
  return (
    <Section title={t('services')}>
      {found.map((type) => (
        <Row
          key={type}
          left={<ServiceMark type={type} />}
          title={common(type)}
          detail={t(type)}
          onPress={() => {
            onDone();
            openService(stack, type);
          }}
        />
      ))}
    </Section>
  );
}

export function SearchResults({ typed, onDone }: Props): ReactElement {
  const t = useStrings();
  const stack = useStack();
  const rideTo = (dropoff: Point): void => {
    onDone();
    stack.navigate('TripBooking', { type: 'ride', dropoff });
  };
  return (
    <Card style={tw`gap-0 pt-0`}>
      {typed.trim() ? (
        <>
          <FoundServices typed={typed} onDone={onDone} />
          <FoundMerchants typed={typed} onDone={onDone} />
          <FoundOfferings typed={typed} onDone={onDone} />
          <FoundPlaces typed={typed} onPick={rideTo} />
        </>
      ) : (
        <View>
          <KnownPlaces onPick={rideTo} />
          <Text color="muted" style={tw`pt-4 text-center`}>
            {t('searchHint')}
          </Text>
        </View>
      )}
    </Card>
  );
}
