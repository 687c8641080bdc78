import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "../../../components/Button";
import ChoiceRow from "../../../components/ChoiceRow";
import PickerField from "../../../components/form/PickerField";
import Notice from "../../../components/Notice";
import Sheet from "../../../components/Sheet";
import { useCustomerCounts } from "../../../hooks/useCustomers";
import { useSegments } from "../../../hooks/useSegments";
import { CAMPAIGN_CHANNELS } from "../campaignChannels";
import { useFilterLabels } from "../useSegmentFilters";

export const ALL_CUSTOMERS = { name: "", filters: {} };

/** Chooses the form's `audience`, a `{name, filters}`. It selects `newSegmentId`, a list made from here, once loaded. */
export default function AudienceField({ control, channel, newSegmentId }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { value: audience, onChange } = useController({ control, name: "audience" }).field;
  const { data: segments = [] } = useSegments();
  const listFilterLabels = useFilterLabels();
  const recipientCount = useCustomerCounts(audience.filters).data?.[CAMPAIGN_CHANNELS[channel].countField];
  const newSegment = segments.find((segment) => segment.id === newSegmentId);

  useEffect(() => {
    if (!newSegment) return;
    onChange(newSegment);
    navigation.setParams({ newSegmentId: undefined });
  }, [newSegment, onChange, navigation]);

  function selectAudience(segment) {
    setIsOpen(false);
    onChange(segment);
  }

  function openSegmentEditor() {
    setIsOpen(false);
    navigation.navigate("SegmentEditor", { isForCampaign: true });
  }

  return (
    <>
      <PickerField
        label={t("campaigns.sendTo")}
        valueText={audience.name || t("segments.allCustomers")}
        onPress={() => setIsOpen(true)}
      />
      <Notice
        tone={recipientCount === 0 ? "warning" : "primary"}
        icon="people-outline"
        message={t(`campaigns.reach.${channel}`, { count: recipientCount })}
      />
      <Sheet visible={isOpen} title={t("campaigns.sendTo")} onClose={() => setIsOpen(false)}>
        <View>
          {[ALL_CUSTOMERS, ...segments].map((segment) => (
            <ChoiceRow
              key={segment.id ?? "all"}
              title={segment.name || t("segments.allCustomers")}
              subtitle={listFilterLabels(segment.filters).join(" · ")}
              selected={audience.id ? segment.id === audience.id : segment.name === audience.name}
              onPress={() => selectAudience(segment)}
            />
          ))}
        </View>
        <Button variant="tint" icon="add" label={t("segments.new")} onPress={openSegmentEditor} />
      </Sheet>
    </>
  );
}
