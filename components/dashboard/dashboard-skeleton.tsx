import { range } from 'es-toolkit';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonList } from '@/components/ui/feedback/skeleton';

export function DashboardSkeleton() {
  return (
    <>
      <View className="flex-row gap-3">
        {range(2).map((index) => (
          <Card key={index} className="flex-1 gap-2">
            <Skeleton className="h-9 w-14" />
            <Skeleton className="w-3/4" />
            <Skeleton className="h-3 w-1/2" />
          </Card>
        ))}
      </View>
      <SkeletonList rowCount={3} />
    </>
  );
}
