import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "../../../components/ListRow";
import { SectionFallback } from "../../../components/QueryFallback";
import RowGroup from "../../../components/RowGroup";
import RowsSkeleton from "../../../components/RowsSkeleton";
import SectionHeader from "../../../components/SectionHeader";
import { useMembers } from "../../../hooks/useMembers";
import MemberRow from "../MemberRow";

export default function OutletTeam({ outlet }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const query = useMembers({ outletId: outlet.id });

  return (
    <>
      <SectionHeader
        title={t("team.tab")}
        actionLabel={t("team.showMore")}
        onAction={query.hasNextPage ? () => query.fetchNextPage() : undefined}
      />
      {query.data ? (
        <RowGroup>
          {query.data.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
          <ListRow
            icon="person-add-outline"
            title={t("team.inviteManager")}
            subtitle={t("team.inviteManagerHint", { outletName: outlet.name })}
            onPress={() => navigation.navigate("MemberInvite", { outletId: outlet.id })}
          />
        </RowGroup>
      ) : (
        <SectionFallback query={query} skeleton={<RowsSkeleton count={2} />} />
      )}
    </>
  );
}
