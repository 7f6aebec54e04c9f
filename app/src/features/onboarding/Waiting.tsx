import type { ProviderProfile } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { useCommon } from '../../shared/i18n';
import { useStack } from '../../shared/routes';
import { useUser } from '../../shared/session';
import { tw } from '../../shared/theme';
import { Button, Callout, Card, Empty, Fact, Page, Photo } from '../../shared/ui';
import { useStrings } from './strings';

function Application({
  name,
  provider,
}: {
  name: string;
  provider: ProviderProfile;
}): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const { serviceTypes, vehicleClass, plate, businessName, premises, docPhotoUrl } = provider;
  const facts = [
    ['name', name],
    ['services', serviceTypes.map((type) => common(type)).join(', ')],
    ['vehicle', vehicleClass && common(vehicleClass)],
    ['plate', plate],
    ['businessName', businessName],
    ['premises', premises?.address],
  ] as const;
  return (
    <Card>
      {facts.map(([key, value]) => value && <Fact key={key} label={t(key)} value={value} />)}
      <Photo url={docPhotoUrl} label={t('document')} fit="contain" style={tw`h-32`} />
    </Card>
  );
}

/** A pending provider's first tab. The admin's decision arrives as a notice and replaces it. */
export function Waiting(): ReactElement {
  const t = useStrings();
  const stack = useStack();
  const { name, provider, statusReason } = useUser();
  return (
    <Page
      title={t('application')}
      footer={
        <Button
          variant={statusReason ? 'primary' : 'soft'}
          label={t(statusReason ? 'resubmit' : 'editApplication')}
          onPress={() => stack.navigate('EditProfile')}
        />
      }
    >
      {statusReason ? (
        <Empty icon="edit-3" title={t('rejected')} hint={t('rejectedHint')}>
          <Callout tone="warning" text={statusReason} style={tw`-mx-6 -mb-10 mt-2 self-stretch`} />
        </Empty>
      ) : (
        <Empty icon="clock" title={t('waiting')} hint={t('waitingHint')} />
      )}
      {provider && <Application name={name} provider={provider} />}
    </Page>
  );
}
