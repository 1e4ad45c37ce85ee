import { memo } from 'react';

import { Text, type TextProps } from '@/components/ui/text';
import { splitAtMatch, truncatePrefix } from '@/lib/search/highlight';

/** About three lines on the narrowest phone. */
const MAX_UNTRUNCATED_LENGTH = 60;

type HighlightedTextProps = Omit<TextProps, 'children'> & {
  text: string;
  query: string;
  /** Precedes `text` and is never highlighted. */
  label?: string;
};

/** Emphasizes the first match of `query`. A long `text` starts shortly before that match. */
export const HighlightedText = memo(function HighlightedText({ text, query, label, ...props }: HighlightedTextProps) {
  const line = text.replace(/\s+/g, ' ');
  const parts = splitAtMatch(line, query);
  const prefix = parts && line.length > MAX_UNTRUNCATED_LENGTH ? truncatePrefix(parts.prefix) : parts?.prefix;

  return (
    <Text numberOfLines={3} {...props}>
      {label ? `${label}: ` : null}
      {prefix ?? line}
      {parts && (
        <Text variant={props.variant} tone="accent" className="bg-accent-tint font-semibold">
          {parts.match}
        </Text>
      )}
      {parts?.suffix}
    </Text>
  );
});
