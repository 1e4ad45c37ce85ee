import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { SectionCaption } from '@/components/ui/section-caption';
import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/ui/class-names';

type ListGroupProps = { children: ReactNode; caption?: string; footnote?: string; className?: string };

/** A card with a divider between its direct children. */
export function ListGroup({ children, caption, footnote, className }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className={mergeClassNames('gap-2', className)}>
      {caption ? <SectionCaption>{caption}</SectionCaption> : null}
      <Card className="overflow-hidden p-0">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider className="ml-3.5" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <Text variant="meta" tone="muted" className="px-3.5">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
