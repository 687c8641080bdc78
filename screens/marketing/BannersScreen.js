import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../components/Badge";
import BannerCard from "../../components/BannerCard";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { SkeletonPicture } from "../../components/SkeletonShapes";
import Text from "../../components/Text";
import { useBanners } from "../../hooks/useBanners";
import { useStore } from "../../state/store";
import { layout, radii, spacing } from "../../theme";
import { localizeName } from "../../utils/languages";

function BannerRow({ banner, onPress }) {
  const { t } = useTranslation("staff");
  const { defaultLang } = useStore();

  return (
    <Card onPress={onPress} style={styles.row}>
      <BannerCard {...banner} title={localizeName(banner.titles, defaultLang)} />
      <View style={[layout.spreadRow, styles.status]}>
        {banner.active ? (
          <Badge tone="success" icon="eye-outline" label={t("banners.showing")} />
        ) : (
          <Badge icon="eye-off-outline" label={t("banners.hidden")} />
        )}
        <Text variant="label" color="primaryDark">
          {t("common.edit")}
        </Text>
      </View>
    </Card>
  );
}

export default function BannersScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const query = useBanners();
  const openEditor = (bannerId) => navigation.navigate("BannerEditor", { bannerId });

  return (
    <Screen
      title={t("banners.title")}
      scrollable={false}
      footer={query.data?.length > 0 && <Button icon="add" label={t("banners.new")} onPress={() => openEditor()} />}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <BannerRow banner={item} onPress={() => openEditor(item.id)} />}
        skeleton={
          <Skeleton>
            <SkeletonPicture height={176} />
            <SkeletonPicture height={176} />
          </Skeleton>
        }
        empty={
          <EmptyState
            illustration="banners"
            title={t("banners.emptyTitle")}
            message={t("banners.emptyMessage")}
            actionLabel={t("banners.new")}
            actionIcon="add"
            onAction={() => openEditor()}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, padding: 6, borderRadius: radii.sheet },
  status: { paddingHorizontal: 10, paddingTop: 10, paddingBottom: spacing.xs },
});
