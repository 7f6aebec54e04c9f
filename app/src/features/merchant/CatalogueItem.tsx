import { catalogItemFields } from '@multiservice/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { newId } from '../../shared/device';
import { AmountField, PhotoField, TextField, UnsavedGuard, useZodForm } from '../../shared/form';
import { useCommon } from '../../shared/i18n';
import { useParams, useStack } from '../../shared/routes';
import { Button, ConfirmDialog, IconButton, Page } from '../../shared/ui';
import { useCreateItemMutation, useDeleteItemMutation, useEditItemMutation } from './api';
import { useStrings } from './strings';

const blankAsNull = z
  .string()
  .transform((typed): string | number | null | undefined => typed.trim() || null);
const itemForm = catalogItemFields
  .omit({ hidden: true })
  .extend({ stock: blankAsNull.pipe(catalogItemFields.shape.stock) });

/** Adds an item or, given one, edits or deletes it. */
export function CatalogueItem(): ReactElement {
  const { item } = useParams<'CatalogueItem'>();
  const t = useStrings();
  const common = useCommon();
  const stack = useStack();
  const [id] = useState(newId);
  const [deleting, setDeleting] = useState(false);
  const [done, setDone] = useState(false);
  const [createItem] = useCreateItemMutation();
  const [editItem] = useEditItemMutation();
  const [deleteItem] = useDeleteItemMutation();
  const form = useZodForm(itemForm, {
    name: item?.name ?? '',
    priceVnd: String(item?.priceVnd ?? ''),
    stock: String(item?.stock ?? ''),
    photoUrl: item?.photoUrl ?? null,
  });
  const { control } = form;
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const photoUrl = useWatch({ control, name: 'photoUrl' });
  // Leaving waits for the render that lifts the guard.
  useEffect(() => void (done && stack.goBack()), [done, stack]);

  const save = form.submit(async ({ stock, ...fields }) => {
    // Orders may have taken stock since the form opened, so an untouched count is not sent.
    const counted = dirtyFields.stock ? { stock } : {};
    const saving = item
      ? editItem({ itemId: item.id, ...fields, ...counted })
      : createItem({ id, ...fields, stock });
    await saving.unwrap();
    setDone(true);
  });

  return (
    <Page
      title={t(item ? 'editItem' : 'addItem')}
      action={
        item && (
          <IconButton
            icon="trash-2"
            color="danger"
            label={common('delete')}
            onPress={() => setDeleting(true)}
          />
        )
      }
      footer={<Button needsConnection label={common('save')} busy={isSubmitting} onPress={save} />}
    >
      <TextField control={control} name="name" label={t('name')} />
      <AmountField control={control} name="priceVnd" label={t('price')} hint={t('priceHint')} />
      <TextField
        control={control}
        name="stock"
        inputMode="numeric"
        label={t('stock')}
        hint={t('stockHint')}
      />
      <PhotoField control={control} name="photoUrl" label={t('photo')} />
      {Boolean(photoUrl) && (
        <Button
          compact
          variant="plain"
          label={t('removePhoto')}
          onPress={() => form.setValue('photoUrl', null, { shouldDirty: true })}
        />
      )}
      <UnsavedGuard when={isDirty && !done} />
      {item && deleting && (
        <ConfirmDialog
          danger
          title={t('deleteTitle', { name: item.name })}
          message={t('deleteMessage')}
          confirmLabel={common('delete')}
          onConfirm={() =>
            deleteItem({ itemId: item.id })
              .unwrap()
              .then(() => setDone(true))
          }
          onClose={() => setDeleting(false)}
        />
      )}
    </Page>
  );
}
