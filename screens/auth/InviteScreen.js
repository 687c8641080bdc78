import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppleSignInButton from "./AppleSignInButton";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import ListRow from "../../components/ListRow";
import Photo from "../../components/Photo";
import QueryFallback from "../../components/QueryFallback";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { SkeletonIntro, SkeletonRows } from "../../components/SkeletonShapes";
import Text from "../../components/Text";
import { useAccount } from "../../hooks/useAccount";
import { useAcceptInvite, useInvite } from "../../hooks/useInvites";
import { useIsSignedIn } from "../../state/session";
import { closeWorkspace, openStaffWorkspace, useWorkspaceStore } from "../../state/workspace";
import { radii, spacing } from "../../theme";

function InviteSummary({ invite: { store, role, outletName }, user }) {
  const { t } = useTranslation("staff");

  return (
    <>
      <View style={styles.hero}>
        <Photo url={store.logoUrl} businessType={store.businessType} size={104} style={styles.logo} />
        <Text variant="display" role="heading" align="center">
          {t("invite.title", { storeName: store.name })}
        </Text>
        <Text color="textMuted" align="center">
          {t("invite.message")}
        </Text>
      </View>
      <RowGroup>
        <ListRow
          icon="id-card-outline"
          title={t(`team.roles.${role}`, { context: store.fulfillmentType })}
          subtitle={t("invite.yourRole")}
        />
        <ListRow
          icon="storefront-outline"
          title={outletName ?? t("team.wholeStore")}
          subtitle={t("invite.yourOutlet")}
        />
        {user && <ListRow icon="person-outline" title={user.email} subtitle={t("invite.yourAccount")} />}
      </RowGroup>
    </>
  );
}

export default function InviteScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const token = useWorkspaceStore((state) => state.workspace?.token);
  const isSignedIn = useIsSignedIn();
  const { data: account } = useAccount();
  const query = useInvite(token);
  const acceptInvite = useAcceptInvite();
  const invite = query.data;
  const joinedStoreId = account?.memberships.find(({ store }) => store.id === invite?.store.id)?.store.id;

  // Signing in with the invited email accepts the invite by itself.
  useEffect(() => {
    if (joinedStoreId) openStaffWorkspace(joinedStoreId);
  }, [joinedStoreId]);

  if (query.error?.status === 404) {
    return (
      <Screen onBack={closeWorkspace}>
        <EmptyState
          illustration="mail"
          title={t("invite.expiredTitle")}
          message={t("invite.expiredMessage")}
          actionLabel={t("common.continue")}
          onAction={closeWorkspace}
        />
      </Screen>
    );
  }

  const actions = isSignedIn ? (
    <Button label={t("invite.accept")} loading={acceptInvite.isPending} onPress={() => acceptInvite.mutate(token)} />
  ) : (
    <>
      <Button
        icon="mail-outline"
        label={t("welcome.continueWithEmail")}
        onPress={() => navigation.navigate("SignIn", { email: invite.email })}
      />
      <AppleSignInButton />
    </>
  );

  return (
    <Screen onBack={closeWorkspace} footer={invite && actions}>
      {invite ? (
        <InviteSummary invite={invite} user={account?.user} />
      ) : (
        <QueryFallback
          query={query}
          skeleton={
            <Skeleton>
              <SkeletonIntro />
              <SkeletonRows count={2} />
            </Skeleton>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: spacing.xs, paddingBottom: spacing.md },
  logo: { marginBottom: spacing.md, borderRadius: radii.sheet },
});
