import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';

type FormSubmitProps = Pick<ButtonProps, 'label' | 'variant' | 'isDisabled'> & {
  /** The result of `useRequestForm`. */
  form: { submitForm: () => void; isPending: boolean; errorMessage: string | null };
};

/** The submit button, under a banner with Retry if the request has failed. */
export function FormSubmit({ form, ...buttonProps }: FormSubmitProps) {
  return (
    <View className="gap-3 pt-1">
      {form.errorMessage ? <Banner tone="danger" message={form.errorMessage} onRetry={form.submitForm} /> : null}
      <Button isLoading={form.isPending} onPress={form.submitForm} {...buttonProps} />
    </View>
  );
}
