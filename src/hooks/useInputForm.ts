import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAction } from './useAction';

export interface InputFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit(values: Values): unknown;
}

/** A form that validates with a schema of domain/inputs and reports a failed submit. */
export function useInputForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: InputFormOptions<Values>) {
  const { runTask, clearFailure, ...progress } = useAction();
  const { control, formState, handleSubmit, reset, subscribe } =
    useForm<Values>({
      defaultValues,
      resolver: zodResolver(schema),
    });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: clearFailure }),
    [subscribe, clearFailure],
  );

  return {
    ...progress,
    control,
    reset,
    isDirty: formState.isDirty,
    submit: () => handleSubmit(values => runTask(() => onSubmit(values)))(),
  };
}
