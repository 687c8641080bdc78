import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../../../components/Button";
import Card from "../../../components/Card";
import FormTextField from "../../../components/form/FormTextField";
import Skeleton from "../../../components/Skeleton";
import StarRating from "../../../components/StarRating";
import Text from "../../../components/Text";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useOrderRating, useRateOrder } from "../../../hooks/useOrderRating";
import { spacing } from "../../../theme";

function RatingFrame({ title, starCount, onChange, children }) {
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <StarRating starCount={starCount} size={onChange ? 32 : 24} onChange={onChange} />
      </View>
      {children}
    </Card>
  );
}

function RatingForm({ orderId }) {
  const { t } = useTranslation();
  const rateOrder = useRateOrder(orderId);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { starCount: 0, comment: "" } });
  const { value: starCount, onChange } = useController({ control, name: "starCount" }).field;

  useDiscardGuard(formState.isDirty);

  return (
    <RatingFrame title={t("rating.title")} starCount={starCount} onChange={onChange}>
      {starCount > 0 && (
        <>
          <FormTextField control={control} name="comment" label={t("rating.comment")} multiline maxLength={500} />
          <Button
            small
            variant="secondary"
            label={t("rating.send")}
            loading={rateOrder.isPending}
            onPress={handleSubmit((body) => rateOrder.mutate(body))}
          />
        </>
      )}
    </RatingFrame>
  );
}

export default function RatingCard({ orderId }) {
  const { t } = useTranslation();
  const { data: rating, isLoading } = useOrderRating(orderId);

  if (isLoading) return <Skeleton cardHeights={[103]} />;
  if (rating === undefined) return null;
  if (rating === null) return <RatingForm orderId={orderId} />;

  return (
    <RatingFrame title={t("rating.thanks")} starCount={rating.starCount}>
      {rating.comment ? (
        <Text color="textMuted" align="center">
          {rating.comment}
        </Text>
      ) : null}
    </RatingFrame>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: spacing.xs },
});
