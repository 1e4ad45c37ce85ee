import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
import { Sheet, type SheetProps } from '@/components/ui/sheets/sheet';
import { useRequestForm } from '@/hooks/ui/use-request-form';
import { nameSchema } from '@/lib/accounts/form-schemas';

type NameFormProps = {
  label: string;
  submitLabel: string;
  initialName?: string;
  placeholder?: string;
  saveName: (name: string) => Promise<void>;
  onClose: () => void;
};

function NameForm({ label, submitLabel, initialName = '', placeholder, saveName, onClose }: NameFormProps) {
  const form = useRequestForm({
    schema: nameSchema,
    defaultValues: { name: initialName },
    sendRequest: ({ name }) => saveName(name).then(onClose),
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        placeholder={placeholder}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <FormSubmit form={form} label={submitLabel} />
    </>
  );
}

type NameSheetProps = NameFormProps & Pick<SheetProps, 'isOpen' | 'title' | 'subtitle'>;

/** Asks for a name, and closes once `saveName` resolves. */
export function NameSheet({ isOpen, title, subtitle, ...formProps }: NameSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={title} subtitle={subtitle}>
      <NameForm {...formProps} />
    </Sheet>
  );
}
