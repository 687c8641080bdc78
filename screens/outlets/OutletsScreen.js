import { useState } from "react";
import { useTranslation } from "react-i18next";

import MemberRow from "./MemberRow";
import OutletCard from "./Outlets/OutletCard";
import OutletsMap from "./Outlets/OutletsMap";
import Button from "../../components/Button";
import IntroCard from "../../components/IntroCard";
import PagedList from "../../components/PagedList";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import SegmentedControl from "../../components/SegmentedControl";
import Skeleton from "../../components/Skeleton";
import { SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
import { useMembers } from "../../hooks/useMembers";
import { useOutlets } from "../../hooks/useOutlets";
import { useStore } from "../../state/store";

export default function OutletsScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const context = useStore().mode;
  const [tab, setTab] = useState("outlets");
  const outletsQuery = useOutlets({ refetchOnMount: "always" });
  const membersQuery = useMembers();

  const tabOptions = [
    { value: "outlets", label: t("outlets.tab", { context }) },
    { value: "team", label: t("team.tab") },
  ];
  const header = <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />;
  const footer =
    tab === "outlets" ? (
      <Button icon="add" label={t("outlets.add", { context })} onPress={() => navigation.navigate("OutletEditor")} />
    ) : (
      <Button icon="person-add-outline" label={t("team.invite")} onPress={() => navigation.navigate("MemberInvite")} />
    );

  return (
    <Screen
      title={t("outlets.title", { context })}
      scrollable={false}
      footer={(tab === "outlets" ? outletsQuery : membersQuery).data && footer}
    >
      {tab === "outlets" && (
        <PagedList
          query={outletsQuery}
          header={
            <>
              {header}
              {outletsQuery.data && <OutletsMap outlets={outletsQuery.data} />}
            </>
          }
          skeleton={
            <Skeleton>
              <SkeletonPicture height={200} />
              <SkeletonRows count={3} />
            </Skeleton>
          }
          renderItem={({ item }) => <OutletCard outlet={item} />}
        />
      )}
      {tab === "team" && (
        <PagedList
          query={membersQuery}
          header={
            <>
              {header}
              {membersQuery.data && (
                <IntroCard illustration="team" title={t("team.introTitle")} message={t("team.introMessage")} />
              )}
            </>
          }
          renderItem={({ item }) => (
            <RowGroup>
              <MemberRow member={item} />
            </RowGroup>
          )}
        />
      )}
    </Screen>
  );
}
