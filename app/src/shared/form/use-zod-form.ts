import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { refusalOf } from '../api';
import { useShowError } from '../ui';

export type ZodForm<Typed extends FieldValues, Clean> = UseFormReturn<Typed, unknown, Clean> & {
  /**
   * Makes the handler of the form's button. What `action` throws is shown beside its field when
   * the server names one, and otherwise as a toast. The form keeps its values either way.
   */
  submit: (action: (values: Clean) => unknown) => () => Promise<void>;
};

/** A form checked by one of the domain's schemas. Give every field a default value. */
export function useZodForm<Typed extends FieldValues, Clean extends FieldValues>(
  schema: z.ZodType<Clean, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): ZodForm<Typed, Clean> {
  const showError = useShowError();
  const form = useForm<Typed, unknown, Clean>({ resolver: zodResolver(schema), defaultValues });

  const showFailure = (error: unknown): void => {
    const fields = Object.entries(refusalOf(error)?.fields ?? {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    for (const [name, message] of fields)
      form.setError(name as Path<Typed>, { type: 'server', message }, { shouldFocus: true });
    if (fields.length === 0) showError(error);
  };

  const submit: ZodForm<Typed, Clean>['submit'] = (action) => () =>
    form.handleSubmit(async (values) => {
      try {
        await action(values);
      } catch (error) {
        showFailure(error);
      }
    })();

  return { ...form, submit };
}
