import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/ui/class-names';

export function SectionCaption({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      tone="muted"
      className={mergeClassNames('pt-1 uppercase tracking-[0.7px]', className)}
    >
      {children}
    </Text>
  );
}
