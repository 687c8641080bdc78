import Skeleton from "./Skeleton";
import { SkeletonRows } from "./SkeletonShapes";

/** The loading state of a section or a sheet that shows one `RowGroup`. */
export default function RowsSkeleton({ count }) {
  return (
    <Skeleton>
      <SkeletonRows count={count} />
    </Skeleton>
  );
}
