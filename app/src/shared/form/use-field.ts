import { explainIssue } from '@multiservice/domain';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useUiLanguage } from '../i18n';

export interface FieldProps<Typed extends FieldValues, Clean> {
  control: Control<Typed, unknown, Clean>;
  name: Path<Typed>;
  label: string;
  hint?: string;
}

/** One field of a form, with its error as a sentence. An error of type `server` is one already. */
export function useField<Typed extends FieldValues, Clean>(
  control: Control<Typed, unknown, Clean>,
  name: Path<Typed>,
): ControllerRenderProps<Typed, Path<Typed>> & { error: string | undefined } {
  const language = useUiLanguage();
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;
  const isWorded = !error || error.type === 'server';
  return {
    ...field,
    error: isWorded ? error?.message : explainIssue(error.message ?? '', language),
  };
}
