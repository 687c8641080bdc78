import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { toast } from "sonner-native";

import ItemPhotos, { PHOTO_ASPECT_RATIO } from "./Item/ItemPhotos";
import ItemSummary from "./Item/ItemSummary";
import BrowsePrompt from "../../components/BrowsePrompt";
import Button from "../../components/Button";
import IconButton from "../../components/IconButton";
import NoteField from "../../components/NoteField";
import OfflineBanner from "../../components/OfflineBanner";
import OptionGroups from "../../components/OptionGroups";
import { SectionFallback } from "../../components/QueryFallback";
import QueryScreen from "../../components/QueryScreen";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import Skeleton, { SkeletonBlock } from "../../components/Skeleton";
import Stepper from "../../components/Stepper";
import SubscriptionOffer from "../../components/SubscriptionOffer";
import { useAddToCart } from "../../hooks/useAddToCart";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useFormatters } from "../../hooks/useFormatters";
import { useShopItem } from "../../hooks/useShopCatalog";
import { useAdapters } from "../../state/adapters";
import { useCart } from "../../state/cart";
import { useStore } from "../../state/store";
import { colors, layout, radii, sizes, spacing } from "../../theme";
import { calculateUnitPrice } from "../../utils/cartLines";
import { hasRequiredOptions, listSelectedOptions } from "../../utils/itemOptions";

function FloatingHeader({ item }) {
  const { t } = useTranslation();
  const { shareLink } = useAdapters();
  const store = useStore();
  const shareItem = () => shareLink({ url: `${store.url}/items/${item.id}`, message: `${item.name} · ${store.name}` });

  return (
    <View style={styles.header}>
      <ScreenHeader
        action={item && <IconButton icon="share-outline" label={t("common.share")} onPress={shareItem} />}
      />
    </View>
  );
}

function DetailsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="55%" height={26} />
      <SkeletonBlock />
      <SkeletonBlock width="75%" />
    </Skeleton>
  );
}

function ItemDetail({ item, query, vendorId, lineKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const editedLine = useCart(({ lines }) => lines.find(({ key }) => key === lineKey));
  const addToCart = useAddToCart(vendorId, editedLine?.key);
  const initialNote = editedLine?.note ?? "";
  const [qty, setQty] = useState(editedLine?.qty ?? 1);
  const [optionIds, setOptionIds] = useState(editedLine?.options.map(({ id }) => id) ?? []);
  const [note, setNote] = useState(initialNote);
  const [showsErrors, setShowsErrors] = useState(false);
  const closeScreen = useDiscardGuard(note.trim() !== initialNote);
  const areOptionsPending = item.hasOptions && query.isPlaceholderData;
  const options = listSelectedOptions(item.optionGroups, optionIds);
  const submitLabel = `${t(lineKey ? "common.save" : "shop.add")} · ${formatMoney(calculateUnitPrice(item, options) * qty)}`;

  async function submitItem() {
    // A second tap can land while the screen slides away.
    if (!navigation.isFocused()) return;
    if (!hasRequiredOptions(item.optionGroups, optionIds)) {
      setShowsErrors(true);
      toast.error(t("shop.choiceRequired"), { id: "choiceRequired" });
      return;
    }
    toast.dismiss("choiceRequired");
    if (await addToCart(item, { qty, options, note: note.trim() })) closeScreen();
  }

  return (
    <Screen
      header={<FloatingHeader item={item} />}
      footer={
        item.soldOut ? (
          <Button disabled label={t("shop.soldOut")} />
        ) : (
          <View style={layout.row}>
            <Stepper label={item.name} min={1} value={qty} onChange={setQty} style={styles.stepper} />
            <Button label={submitLabel} disabled={areOptionsPending} onPress={submitItem} style={layout.fill} />
          </View>
        )
      }
    >
      <View style={styles.page}>
        <ItemPhotos photos={item.photos} />
        <View style={styles.details}>
          <OfflineBanner query={query} />
          <ItemSummary item={item} />
          {areOptionsPending && <SectionFallback query={query} skeleton={<DetailsSkeleton />} />}
          <OptionGroups
            groups={item.optionGroups}
            value={optionIds}
            onChange={setOptionIds}
            showsErrors={showsErrors}
          />
          <SubscriptionOffer item={item} qty={qty} optionIds={optionIds} />
          {!item.soldOut && <NoteField value={note} onChangeText={setNote} />}
        </View>
      </View>
    </Screen>
  );
}

function ItemSkeleton() {
  return (
    <Screen header={<FloatingHeader />}>
      <View style={styles.page}>
        <SkeletonBlock height="auto" style={styles.photoSkeleton} />
        <View style={styles.details}>
          <DetailsSkeleton />
        </View>
      </View>
    </Screen>
  );
}

/** With `route.params.lineKey`, it edits that cart line instead of adding one. */
export default function ItemScreen({ route }) {
  const { t } = useTranslation();
  const { itemId, vendorId, lineKey } = route.params;
  const query = useShopItem(itemId, vendorId);

  if (query.error?.status === 404) {
    return (
      <Screen>
        <BrowsePrompt illustration="search" title={t("shop.unavailable")} />
      </Screen>
    );
  }
  if (query.isLoading) return <ItemSkeleton />;
  if (!query.data) return <QueryScreen query={query} />;
  return <ItemDetail key={itemId} item={query.data} query={query} vendorId={vendorId} lineKey={lineKey} />;
}

const styles = StyleSheet.create({
  header: { position: "absolute", zIndex: 1, width: "100%" },
  // The negative margins cancel the screen's padding.
  page: { flexGrow: 1, marginHorizontal: -spacing.lg, marginTop: -spacing.sm, marginBottom: -spacing.xl },
  photoSkeleton: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: 0 },
  details: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  stepper: { minHeight: sizes.control, paddingHorizontal: spacing.sm },
});
