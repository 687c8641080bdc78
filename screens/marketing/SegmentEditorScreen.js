import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import FilterFields from "./SegmentEditor/FilterFields";
import MemberCount from "./SegmentEditor/MemberCount";
import SegmentSummary from "./SegmentEditor/SegmentSummary";
import { EMPTY_FILTERS } from "./useSegmentFilters";
import Card from "../../components/Card";
import Chip from "../../components/Chip";
import DeleteButton from "../../components/DeleteButton";
import FormScreen from "../../components/form/FormScreen";
import FormTextField from "../../components/form/FormTextField";
import HorizontalScroller from "../../components/HorizontalScroller";
import QueryScreen from "../../components/QueryScreen";
import { SkeletonFields, SkeletonPicture } from "../../components/SkeletonShapes";
import { useDeleteSegment, useSaveSegment, useSegments } from "../../hooks/useSegments";

const PRESET_FILTERS = {
  regulars: { minOrderCount: 5 },
  lapsed: { minDaysSinceOrder: 30 },
  orderedOnce: { minOrderCount: 1, maxOrderCount: 1 },
  neverOrdered: { maxOrderCount: 0 },
};

function SegmentForm({ segment, onSaved }) {
  const { t } = useTranslation("staff");
  const form = useForm({ defaultValues: segment ?? { name: "", filters: EMPTY_FILTERS }, mode: "onChange" });
  const { control, reset } = form;
  const saveSegment = useSaveSegment();
  const deleteSegment = useDeleteSegment();

  function applyPreset(presetName) {
    const filters = { ...EMPTY_FILTERS, ...PRESET_FILTERS[presetName] };
    reset({ name: t(`segments.presets.${presetName}`), filters }, { keepDefaultValues: true });
  }

  return (
    <FormScreen
      title={t(segment ? "segments.edit" : "segments.new")}
      form={form}
      mutation={saveSegment}
      submitLabel={t("segments.save")}
      successMessage={t("segments.saved")}
      footerNotice={<MemberCount control={control} />}
      onSaved={onSaved}
      renderAction={(closeScreen) =>
        segment && (
          <DeleteButton
            question={t("segments.deleteQuestion")}
            message={t("segments.deleteHint")}
            disabled={deleteSegment.isPending}
            onConfirm={() => deleteSegment.mutate(segment.id, { onSuccess: closeScreen })}
          />
        )
      }
    >
      <SegmentSummary control={control} />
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
        <FormTextField control={control} name="name" required label={t("segments.name")} />
      </Card>
      <FilterFields control={control} />
    </FormScreen>
  );
}

export default function SegmentEditorScreen({ navigation, route }) {
  const { t } = useTranslation("staff");
  const { segmentId, isForCampaign } = route.params ?? {};
  const query = useSegments();

  if (segmentId && !query.data) {
    return (
      <QueryScreen query={query} title={t("segments.edit")}>
        <SkeletonPicture height={108} />
        <SkeletonFields count={1} />
        <SkeletonFields count={3} />
      </QueryScreen>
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
