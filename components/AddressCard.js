import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import AddressSheet from "./AddressSheet";
import ListRow from "./ListRow";
import RowGroup from "./RowGroup";
import Text from "./Text";
import { useSelectedAddress } from "../hooks/useAddresses";

/** Shows the selected address and lets the customer change it, or add their first one. */
export default function AddressCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const address = useSelectedAddress();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <RowGroup>
        {address ? (
          <ListRow
            icon="home-outline"
            title={address.label}
            subtitle={address.line}
            trailing={
              <Text variant="label" color="primaryDark">
                {t("common.change")}
              </Text>
            }
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <ListRow icon="add" title={t("checkout.addAddress")} onPress={() => navigation.navigate("AddressEditor")} />
        )}
      </RowGroup>
      <AddressSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
