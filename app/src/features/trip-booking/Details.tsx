import { PACKAGE_SIZES } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { ChoiceField, PhoneField, TextField } from '../../shared/form';
import { useCommon, useFormat } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Button, Dialog, Row } from '../../shared/ui';
import { useParcel, type DetailsForm } from './details-form';
import { useStrings } from './strings';

interface Props {
  form: DetailsForm;
}

function ParcelFields({ form: { control } }: Props): ReactElement {
  const t = useStrings();
  const common = useCommon();
  return (
    <>
      <ChoiceField
        control={control}
        name="packageSize"
        label={t('packageSize')}
        hint={t('sizeHint')}
        options={PACKAGE_SIZES.map((value) => ({ value, label: common(value) }))}
      />
      <TextField
        control={control}
        name="weightKg"
        label={t('weight')}
        hint={t('weightHint')}
        inputMode="decimal"
        suffix="kg"
      />
      <TextField
        control={control}
        name="recipientName"
        label={t('recipientName')}
        autoCapitalize="words"
      />
      <PhoneField control={control} name="recipientPhone" label={t('recipientPhone')} />
    </>
  );
}

/** The form outlives the dialog, so closing it loses nothing. */
export function DetailsDialog({ form, onClose }: Props & { onClose: () => void }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const isGoods = form.getValues('type') === 'goods';
  return (
    <Dialog title={t(isGoods ? 'parcelTitle' : 'noteTitle')} onClose={onClose}>
      {isGoods && <ParcelFields form={form} />}
      <TextField
        multiline={!isGoods}
        control={form.control}
        name="note"
        label={common('note')}
        placeholder={isGoods ? undefined : t('noteHint')}
      />
      <Button label={t('done')} onPress={form.submit(onClose)} />
      {isGoods && (
        <Button
          compact
          variant="plain"
          label={common('close')}
          onPress={onClose}
          style={tw`-my-2`}
        />
      )}
    </Dialog>
  );
}

export function ParcelSummary({ form, onPress }: Props & { onPress: () => void }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const parcel = useParcel(form);
  const detail = parcel
    ? `${common(parcel.packageSize)} · ${format.number(parcel.weightKg)} kg · ${parcel.recipientName}`
    : t('parcelHint');
  return (
    <Row
      icon="package"
      title={t('parcelTitle')}
      detail={detail}
      onPress={onPress}
      style={tw`py-0`}
    />
  );
}
