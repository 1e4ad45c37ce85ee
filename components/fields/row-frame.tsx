import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/inputs/field-frame';
import { Text } from '@/components/ui/text';
import type { FieldDef } from '@/lib/api/generated';

/** The error message and help text under an input that is a list row. */
export function RowFrame({ field, error, children }: { field: FieldDef; error?: string; children: ReactNode }) {
  return (
    <View>
      {children}
      {error || field.helpText ? (
        <View className="pointer-events-none gap-1 px-3.5 pb-3">
          {error ? <FieldError message={error} /> : null}
          {field.helpText ? (
            <Text variant="meta" tone="muted">
              {field.helpText}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}
