import { View } from 'react-native';

import { mergeClassNames } from '@/lib/ui/class-names';

export function Divider({ className }: { className?: string }) {
  return <View className={mergeClassNames('h-px bg-border/50', className)} />;
}
