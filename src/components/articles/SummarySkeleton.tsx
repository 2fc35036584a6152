import { Skeleton } from '../ui/Skeleton';
import { SkeletonLine } from '../ui/SkeletonLine';

export function SummarySkeleton() {
  return (
    <Skeleton>
      <SkeletonLine width="100%" />
      <SkeletonLine width="64%" />
    </Skeleton>
  );
}
