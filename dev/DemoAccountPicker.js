import { Fragment, useState } from "react";
import { Modal, ScrollView, StyleSheet } from "react-native";
import { toast } from "sonner-native";

import { fetchSignInCode } from "./signInCodes";
import { api } from "../api/client";
import Avatar from "../components/Avatar";
import Icon from "../components/Icon";
import ListRow from "../components/ListRow";
import RowGroup from "../components/RowGroup";
import SectionHeader from "../components/SectionHeader";
import Text from "../components/Text";
import Touchable from "../components/Touchable";
import { setToken } from "../state/session";
import { openStaffWorkspace, openStorefront } from "../state/workspace";
import { colors, layout, spacing } from "../theme";

const ROLE_LABELS = { admin: "Owner", manager: "Outlet manager", agent: "Agent", customer: "Customer" };

async function signInAs({ email, role, store }) {
  await api.sendSignInCode(null, { email });
  const { data } = await api.verifySignInCode(null, { email, code: await fetchSignInCode(email) });
  setToken(null);
  setToken(data.token);
  if (role === "customer") openStorefront(store.slug);
  else openStaffWorkspace(store.id);
}

const showError = (error) => toast.error(`The development server failed: ${error.message}`);

/** A tab on the screen's edge that signs in as any demo account. */
export default function DemoAccountPicker() {
  const [accounts, setAccounts] = useState(null);
  const storeNames = [...new Set(accounts?.map(({ store }) => store.name))];
  const openPicker = () => api.get("/dev/accounts").then(({ data }) => setAccounts(data), showError);
  const closePicker = () => setAccounts(null);

  function selectAccount(account) {
    closePicker();
    signInAs(account).catch(showError);
  }

  return (
    <>
      <Touchable
        testID="demo-account-tab"
        aria-label="Demo accounts"
        onPress={openPicker}
        style={[styles.tab, layout.center]}
      >
        <Icon name="people" size={12} color="onPrimary" />
      </Touchable>
      <Modal visible={accounts !== null} animationType="slide" onRequestClose={closePicker}>
        <ScrollView style={styles.page} contentContainerStyle={styles.content}>
          <SectionHeader title="Demo accounts" actionLabel="Close" onAction={closePicker} />
          {storeNames.map((storeName) => (
            <Fragment key={storeName}>
              <Text variant="label">{storeName}</Text>
              <RowGroup>
                {accounts
                  .filter(({ store }) => store.name === storeName)
                  .map((account) => (
                    <ListRow
                      key={account.role}
                      leading={<Avatar name={account.name} />}
                      title={ROLE_LABELS[account.role]}
                      subtitle={account.email}
                      onPress={() => selectAccount(account)}
                    />
                  ))}
              </RowGroup>
            </Fragment>
          ))}
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    top: "42%",
    left: 0,
    width: 16,
    height: 56,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: colors.text,
  },
  page: { backgroundColor: colors.background },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 60 },
});
