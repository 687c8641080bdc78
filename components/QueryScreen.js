import QueryFallback from "./QueryFallback";
import Screen from "./Screen";
import Skeleton from "./Skeleton";

/** What an editor shows until `query` has the values that its form starts from. */
export default function QueryScreen({ query }) {
  return (
    <Screen>
      <QueryFallback query={query} skeleton={<Skeleton cardHeights={[190, 140, 140]} />} />
    </Screen>
  );
}
