import { useEffect } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useAction } from './useAction';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';
import { useSchemaForm } from './useSchemaForm';

export interface Editor {
  guard: LeaveGuard;
  submit: () => void;
  isSaving: boolean;
  error: string | null;
}

function changedFields<Fields extends object>(before: Fields | undefined, after: Fields): Partial<Fields> {
  const isChanged = ([name, value]: [string, unknown]): boolean => JSON.stringify(value) !== JSON.stringify(before?.[name as keyof Fields]);
  return Object.fromEntries(Object.entries(after).filter(isChanged)) as Partial<Fields>;
}

/**
 * A form that saves and goes back. It follows `stored` until the user edits it, and `changed` then holds only what they
 * edited, so that saving does not undo what someone else did to another field meanwhile.
 */
export function useEditor<Input extends FieldValues, Output extends object>(
  schema: z.ZodType<Output, Input>,
  stored: NoInfer<Input>,
  save: (fields: Output, changed: Partial<Output>) => Promise<unknown>,
  mode?: 'onChange'
): Editor & { form: UseFormReturn<Input, unknown, Output> } {
  const form = useSchemaForm(schema, stored as DefaultValues<Input>, mode);
  const { isDirty, defaultValues } = form.formState;
  const guard = useLeaveGuard(isDirty);
  const saving = useAction(async (fields: Output) => {
    await save(fields, changedFields(schema.safeParse(defaultValues).data, fields));
    guard.finish();
  }, 'inline');

  const isOutdated = !isDirty && JSON.stringify(stored) !== JSON.stringify(defaultValues);
  useEffect(() => {
    if (isOutdated) form.reset(stored);
  }, [isOutdated, form, stored]);

  return { form, guard, submit: form.handleSubmit(fields => saving.run(fields)), isSaving: saving.isRunning, error: saving.error };
}
