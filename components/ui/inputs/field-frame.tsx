import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InlineIcon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/ui/class-names';

export type FieldProps = {
  label: string;
  /** Uses `label` only as the accessible name. */
  isLabelHidden?: boolean;
  isRequired?: boolean;
  help?: string;
  error?: string;
  className?: string;
};

export type BoxedFieldProps = FieldProps & {
  /** A filled box without a visible label. */
  isCompact?: boolean;
};

/** Separates the props of an input into those of its FieldFrame, those of its FieldBox, and the rest. */
export function splitFieldProps<Props extends BoxedFieldProps>(props: Props) {
  const { label, isCompact, isLabelHidden = isCompact, isRequired, help, error, className, ...controlProps } = props;
  return {
    frameProps: { label, isLabelHidden, isRequired, help, error, className },
    boxProps: { isCompact, hasError: Boolean(error) },
    controlProps,
  };
}

/** The label, help text and error message around any input. */
export function FieldFrame({
  label,
  isLabelHidden,
  isRequired,
  help,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={mergeClassNames('gap-1.5', className)}>
      {!isLabelHidden && (
        <View className="flex-row gap-1">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {isRequired && (
            <Text aria-hidden variant="label" tone="danger">
              *
            </Text>
          )}
        </View>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {help ? (
        <Text variant="meta" tone="muted">
          {help}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1">
      <View className="pt-px">
        <InlineIcon name="error" size={16} tone="danger" />
      </View>
      <Text variant="meta" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export type FieldBoxProps = {
  children: ReactNode;
  hasError?: boolean;
  isFocused?: boolean;
  isCompact?: boolean;
  className?: string;
};

/** The outlined box of an input. The compact variant is filled instead, for use on a card or in a sheet. */
export function FieldBox({ children, hasError, isFocused, isCompact, className }: FieldBoxProps) {
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-1 rounded-field border',
        isCompact ? 'min-h-11 border-transparent bg-inset px-2.5' : 'min-h-12 border-border bg-card px-3.5',
        isFocused && 'border-foreground',
        hasError && 'border-danger',
        className,
      )}
    >
      {children}
    </View>
  );
}
