import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';

import { getErrorText, type ErrorTexts } from '@/lib/api/error-text';
import { HttpRequestError } from '@/lib/api/http-error';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** The stored values of a form that edits a record. A field follows them until the user changes it. */
  savedValues?: Input;
  onSubmit(values: Output): Promise<unknown>;
  errorTexts?: ErrorTexts;
}

/** A form validated by a contract schema. The server's field errors appear at their fields, and any other as `errorText`. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  savedValues,
  onSubmit,
  errorTexts,
}: SchemaFormOptions<Input, Output>) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    values: savedValues,
    resetOptions: savedValues && { keepDirtyValues: true, keepErrors: true },
  });

  function listFieldErrors(error: Error): [string, string][] {
    return error instanceof HttpRequestError
      ? Object.entries(error.fields).filter(([name]) => name in defaultValues)
      : [];
  }

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (values: Output) => onSubmit(values),
    onError(submitError) {
      for (const [name, message] of listFieldErrors(submitError))
        form.setError(name as Path<Input>, { message }, { shouldFocus: true });
    },
  });

  return {
    form,
    control: form.control,
    submitForm: () => void form.handleSubmit((values) => !isPending && mutate(values))(),
    isSubmitting: isPending,
    isSaved: isSuccess,
    errorText: error && listFieldErrors(error).length === 0 ? getErrorText(error, errorTexts) : undefined,
  };
}
