import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ZodForm } from '../../shared/form';
import { useCommon } from '../../shared/i18n';
import { ConfirmDialog } from '../../shared/ui';

interface Props<Typed extends FieldValues, Clean> {
  title: string;
  form: ZodForm<Typed, Clean>;
  onSave: (values: Clean) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** Stays open, with what was typed, until the form is valid and saved. */
export function FormDialog<Typed extends FieldValues, Clean>({
  form,
  onSave,
  ...dialog
}: Props<Typed, Clean>): ReactElement {
  const save = (): Promise<unknown> =>
    new Promise(
      (resolve) =>
        void form.handleSubmit(
          (values) => resolve(onSave(values)),
          () => resolve(false),
        )(),
    );
  return <ConfirmDialog {...dialog} confirmLabel={useCommon()('save')} onConfirm={save} />;
}
