import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import Button from "./Button";
import ChoiceRow from "./ChoiceRow";
import IconButton from "./IconButton";
import PlaceSearch from "./PlaceSearch";
import { SectionFallback } from "./QueryFallback";
import Sheet from "./Sheet";
import Skeleton, { SkeletonRow } from "./Skeleton";
import { useAddresses, useSelectedAddress } from "../hooks/useAddresses";
import { selectAddress, selectPlace } from "../state/destination";
import { useIsSignedIn } from "../state/session";
import { useStore } from "../state/store";
import { layout } from "../theme";

function SavedAddresses({ value, onSelect, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAddresses();

  function chooseAddress(addressId) {
    onClose();
    onSelect(addressId);
  }

  function openEditor(addressId) {
    onClose();
    navigation.navigate("AddressEditor", { addressId });
  }

  if (!query.data) {
    return (
      <SectionFallback
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonRow />
            <SkeletonRow />
          </Skeleton>
        }
      />
    );
  }

  return (
    <>
      <View>
        {query.data.map(({ id, label, line }) => (
          <View key={id} style={layout.tightRow}>
            <ChoiceRow
              icon="location-outline"
              title={label}
              subtitle={line}
              selected={id === value}
              onPress={() => chooseAddress(id)}
              style={layout.fill}
            />
            <IconButton
              icon="create-outline"
              variant="plain"
              label={`${t("common.edit")}: ${label}`}
              onPress={() => openEditor(id)}
            />
          </View>
        ))}
      </View>
      <Button variant="tint" icon="add" label={t("checkout.addAddress")} onPress={() => openEditor()} />
    </>
  );
}

function VisitorLocation({ onClose }) {
  const { slug, outlets } = useStore();
  const { height } = useWindowDimensions();

  function choosePlace(place) {
    onClose();
    selectPlace(slug, place);
  }

  return (
    // The minimum height stops the sheet from resizing with each typed character.
    <View style={{ minHeight: height * 0.75 }}>
      <PlaceSearch nearPosition={outlets[0]} onSelect={choosePlace} />
    </View>
  );
}

/**
 * Changes the address that `useSelectedAddress` returns, unless an address id `value` and `onSelect` are given.
 * A signed-out visitor chooses a location instead.
 */
export default function AddressSheet({ visible, value, onSelect, onClose }) {
  const { t } = useTranslation();
  const { slug } = useStore();
  const selectedAddress = useSelectedAddress();
  const Content = useIsSignedIn() ? SavedAddresses : VisitorLocation;

  return (
    <Sheet visible={visible} title={t("checkout.chooseAddress")} onClose={onClose}>
      <Content
        value={value ?? selectedAddress?.id}
        onSelect={onSelect ?? ((addressId) => selectAddress(slug, addressId))}
        onClose={onClose}
      />
    </Sheet>
  );
}
