import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { getErrorMessage, parseApiError, type ErrorCode } from '@/lib/api/errors';
import { getInputIssueMessage } from '@/lib/api/input-messages';
import { triggerHaptic } from '@/lib/platform/haptics';

type RequestFormOptions<Values extends FieldValues> = {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest: (values: Values) => Promise<unknown>;
  /** An error with one of these codes is shown at its field. Any other failure is returned as `errorMessage`. */
  fieldNameByErrorCode?: Partial<Record<ErrorCode, FieldPath<Values>>>;
};

/** A form that validates with `schema` and submits as one request. The input is kept if the request fails. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
  fieldNameByErrorCode,
}: RequestFormOptions<Values>) {
  const { control, handleSubmit, setError, setFocus } = useForm<Values>({
    resolver: zodResolver(schema, { error: getInputIssueMessage }),
    defaultValues,
  });

  function findInvalidFieldName(error: unknown) {
    const { code } = parseApiError(error);
    return code ? fieldNameByErrorCode?.[code] : undefined;
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: sendRequest,
    // The values can include a password.
    gcTime: 0,
    onError(requestError) {
      triggerHaptic('error');
      const fieldName = findInvalidFieldName(requestError);
      if (fieldName) setError(fieldName, { message: getErrorMessage(requestError) }, { shouldFocus: true });
    },
  });

  function submitForm() {
    if (!isPending) void handleSubmit((values) => mutate(values))();
  }

  const errorMessage = error && !findInvalidFieldName(error) ? getErrorMessage(error) : null;
  return { control, setFocus, submitForm, isPending, errorMessage };
}
