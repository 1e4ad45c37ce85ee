import { memo } from 'react';

import { Text, type TextProps } from '@/components/ui/text';
import { splitAtMatch, truncatePrefix } from '@/lib/search/highlight';

type HighlightedTextProps = Omit<TextProps, 'children'> & {
  text: string;
  query: string;
  /** Precedes `text` and is never highlighted. */
  label?: string;
};

/** Shows `text` from shortly before its first match of `query`, with the match emphasized. */
export const HighlightedText = memo(function HighlightedText({ text, query, label, ...props }: HighlightedTextProps) {
  const line = text.replace(/\s+/g, ' ');
  const parts = splitAtMatch(line, query);

  return (
    <Text numberOfLines={2} {...props}>
      {label ? `${label}: ` : null}
      {parts ? truncatePrefix(parts.prefix) : line}
      {parts && (
        <Text variant={props.variant} tone="accent" className="bg-accent-tint font-semibold">
          {parts.match}
        </Text>
      )}
      {parts?.suffix}
    </Text>
  );
});
