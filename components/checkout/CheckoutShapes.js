import { sizes } from "../../theme";
import { SkeletonHeading, SkeletonPicture, SkeletonRows } from "../SkeletonShapes";

/** The shapes of a checkout's address, slots and payment methods, for a `Skeleton`. */
export default function CheckoutShapes() {
  return (
    <>
      <SkeletonRows count={1} />
      <SkeletonHeading />
      <SkeletonPicture width="70%" height={sizes.chip} />
      <SkeletonPicture height={sizes.control} />
      <SkeletonHeading />
      <SkeletonRows count={2} />
    </>
  );
}
