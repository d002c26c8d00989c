import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';

import { showToast } from '@/components/ui/toast';
import { getErrorText, type ErrorTexts } from '@/lib/api/error-text';
import { HttpRequestError } from '@/lib/api/http-error';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** The stored values of a form that edits a record. A field follows them until the user changes it. */
  savedValues?: Input;
  onSubmit(values: Output): Promise<unknown>;
  /** Called after `onSubmit` has resolved, unless the user has left the form. Navigation belongs here. */
  onSaved?(): void;
  errorTexts?: ErrorTexts;
}

/** A form validated by a contract schema. The server's field errors appear at their fields, and any other as `errorText`. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  savedValues,
  onSubmit,
  onSaved,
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

  // `isPending` changes only with the next render, which a second submit can precede.
  const isSubmittingRef = useRef(false);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (values: Output) => onSubmit(values),
    onSettled: () => void (isSubmittingRef.current = false),
    onError(submitError) {
      if (!isMountedRef.current) showToast(`About your last change: ${getErrorText(submitError, errorTexts)}`);
      for (const [name, message] of listFieldErrors(submitError))
        form.setError(name as Path<Input>, { message }, { shouldFocus: true });
    },
  });

  function submitValues(values: Output): void {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    mutate(values, { onSuccess: () => onSaved?.() });
  }

  return {
    form,
    control: form.control,
    submitForm: () => void form.handleSubmit(submitValues)(),
    isSubmitting: isPending,
    isSaved: isSuccess,
    error,
    errorText: error && listFieldErrors(error).length === 0 ? getErrorText(error, errorTexts) : undefined,
  };
}
