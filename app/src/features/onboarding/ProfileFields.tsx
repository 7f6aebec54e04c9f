import { SERVICES_OF_ROLE, VEHICLE_CLASSES, type ProviderRole } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { AddressField } from '../../shared/address-picker';
import { ChoiceField, PhotoField, TextField } from '../../shared/form';
import { useCommon } from '../../shared/i18n';
import { SERVICE_ICONS, VEHICLE_ICONS } from '../../shared/services';
import type { ProfileForm } from './profile-form';
import { useStrings } from './strings';

type Props = Pick<ProfileForm, 'control'>;

export function NameField({ control }: Props): ReactElement {
  const label = useStrings()('name');
  return (
    <TextField
      control={control}
      name="name"
      label={label}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}

function VehicleFields({ control }: Props): ReactElement {
  const t = useStrings();
  const common = useCommon();
  return (
    <>
      <ChoiceField
        control={control}
        name="provider.vehicleClass"
        label={t('vehicle')}
        options={VEHICLE_CLASSES.map((value) => ({
          value,
          label: common(value),
          icon: VEHICLE_ICONS[value],
        }))}
      />
      <TextField
        control={control}
        name="provider.plate"
        label={t('plate')}
        hint={t('plateHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}

export function ApplicationFields({ control, role }: Props & { role: ProviderRole }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  return (
    <>
      <ChoiceField
        control={control}
        name="provider.serviceTypes"
        label={t('services')}
        options={SERVICES_OF_ROLE[role].map((value) => ({
          value,
          label: common(value),
          icon: SERVICE_ICONS[value],
        }))}
      />
      {role === 'driver' ? (
        <VehicleFields control={control} />
      ) : (
        <>
          <TextField control={control} name="provider.businessName" label={t('businessName')} />
          <AddressField control={control} name="provider.premises" label={t('premises')} />
        </>
      )}
      <PhotoField
        control={control}
        name="provider.docPhotoUrl"
        label={t('document')}
        hint={t(role === 'driver' ? 'driverDocument' : 'businessDocument')}
      />
    </>
  );
}
