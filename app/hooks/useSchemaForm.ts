import { zodResolver } from '@hookform/resolvers/zod';
import { faultOf } from '@merchant-delivery/domain/faults';
import { t } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** Words a schema's fault in the user's language. Pass it as `error` to `safeParse`. */
export function wordFault(issue: z.core.$ZodRawIssue): string {
  const { fault, limit } = faultOf(issue);
  return t(`faults.${fault}`, { limit });
}

/** A form that checks its fields with the schema that the server uses. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  mode: 'onSubmit' | 'onChange' = 'onSubmit'
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: zodResolver(schema, { error: wordFault }), defaultValues, mode });
}
