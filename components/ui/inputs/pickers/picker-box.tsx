import { FieldBox, type FieldBoxProps } from '@/components/ui/inputs/field-frame';
import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/ui/class-names';

type PickerBoxProps = FieldBoxProps & { valueText: string | undefined; placeholder: string };

/** The box of a picker field: its value or placeholder, and `children` at its end. */
export function PickerBox({ valueText, placeholder, className, children, ...boxProps }: PickerBoxProps) {
  return (
    <FieldBox className={mergeClassNames('justify-between', className)} {...boxProps}>
      <Text
        variant={boxProps.isCompact ? 'secondary' : 'body'}
        tone={valueText === undefined ? 'muted' : 'foreground'}
        numberOfLines={boxProps.isCompact ? 1 : 2}
        className="shrink py-2"
      >
        {valueText ?? placeholder}
      </Text>
      {children}
    </FieldBox>
  );
}
