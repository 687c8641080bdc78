import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import DeleteButton from "./DeleteButton";
import FilterFields from "./SegmentEditor/FilterFields";
import MemberCount from "./SegmentEditor/MemberCount";
import { EMPTY_FILTERS } from "./useSegmentFilters";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Chip from "../../components/Chip";
import FormTextField from "../../components/form/FormTextField";
import HorizontalScroller from "../../components/HorizontalScroller";
import QueryFallback from "../../components/QueryFallback";
import Screen from "../../components/Screen";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useDeleteSegment, useSaveSegment, useSegments } from "../../hooks/useSegments";

const PRESET_FILTERS = {
  regulars: { minOrderCount: 5 },
  lapsed: { minDaysSinceOrder: 30 },
  orderedOnce: { minOrderCount: 1, maxOrderCount: 1 },
  neverOrdered: { maxOrderCount: 0 },
};

function SegmentForm({ segment, onSaved }) {
  const { t } = useTranslation("staff");
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: segment ?? { name: "", filters: EMPTY_FILTERS },
    mode: "onChange",
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const saveSegment = useSaveSegment();
  const deleteSegment = useDeleteSegment();

  function applyPreset(presetName) {
    const filters = { ...EMPTY_FILTERS, ...PRESET_FILTERS[presetName] };
    reset({ name: t(`segments.presets.${presetName}`), filters }, { keepDefaultValues: true });
  }

  function finishEditing(savedSegment) {
    leaveScreen();
    onSaved(savedSegment);
  }

  return (
    <Screen
      title={t(segment ? "segments.edit" : "segments.new")}
      action={
        segment && (
          <DeleteButton
            question={t("segments.deleteQuestion")}
            message={t("segments.deleteHint")}
            disabled={deleteSegment.isPending}
            onConfirm={() => deleteSegment.mutate(segment.id, { onSuccess: leaveScreen })}
          />
        )
      }
      footer={
        <>
          <MemberCount control={control} />
          <Button
            label={t("segments.save")}
            loading={saveSegment.isPending}
            onPress={handleSubmit((body) => saveSegment.mutate(body, { onSuccess: finishEditing }))}
          />
        </>
      }
    >
      {!segment && (
        <HorizontalScroller>
          {Object.keys(PRESET_FILTERS).map((presetName) => (
            <Chip
              key={presetName}
              label={t(`segments.presets.${presetName}`)}
              onPress={() => applyPreset(presetName)}
            />
          ))}
        </HorizontalScroller>
      )}
      <Card>
        <FormTextField control={control} name="name" required label={t("segments.name")} hint={t("segments.hint")} />
      </Card>
      <FilterFields control={control} />
    </Screen>
  );
}

export default function SegmentEditorScreen({ navigation, route }) {
  const { segmentId, isForCampaign } = route.params ?? {};
  const query = useSegments();

  if (segmentId && !query.data) {
    return (
      <Screen>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <SegmentForm
      segment={query.data?.find((segment) => segment.id === segmentId)}
      onSaved={({ id }) =>
        isForCampaign && navigation.navigate("CampaignEditor", { newSegmentId: id }, { merge: true })
      }
    />
  );
}
