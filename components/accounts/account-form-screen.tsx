import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/layout/screen';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import { mergeClassNames } from '@/lib/ui/class-names';

type AccountFormScreenProps = {
  title: string;
  description: string;
  children: ReactNode;
  /** A question under the form, and the action that answers it. */
  alternative?: { question: string; label: string; onPress: () => void; isDisabled?: boolean };
  /** Replaces the navigation of the back link. */
  onBack?: () => void;
};

export function AccountFormScreen({ title, description, children, alternative, onBack }: AccountFormScreenProps) {
  const isWideLayout = useIsWideLayout();

  return (
    <Screen maxWidth="narrow" back={{ fallbackHref: '/sign-in', onPress: onBack }}>
      <View className={mergeClassNames('gap-4 px-2', isWideLayout && 'grow justify-center pb-16')}>
        <View className="items-start gap-1.5 pb-2">
          <Logo size={48} hasWordmark={false} />
          <Text role="heading" variant="title" className="pt-3">
            {title}
          </Text>
          <Text tone="muted">{description}</Text>
        </View>
        {children}
        {alternative && (
          <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
            <Text variant="secondary" tone="muted">
              {alternative.question}
            </Text>
            <Button
              variant="plain"
              size="compact"
              label={alternative.label}
              isDisabled={alternative.isDisabled}
              onPress={alternative.onPress}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}
