import { useTranslation } from "react-i18next";

import Button from "../components/Button";
import QueryFallback from "../components/QueryFallback";
import Screen from "../components/Screen";
import { useAccount, useSignOut } from "../hooks/useAccount";

export default function AccountFallbackScreen() {
  const { t } = useTranslation();
  const query = useAccount();
  const signOut = useSignOut();

  return (
    <Screen hasBackButton={false}>
      <QueryFallback query={query} />
      {!query.isFetching && <Button variant="mutedLink" label={t("auth.signOut")} onPress={() => signOut.mutate()} />}
    </Screen>
  );
}
