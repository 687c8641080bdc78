import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AddressStep from "./StoreSetup/AddressStep";
import { buildStoreBody, DEFAULT_SETUP_VALUES } from "./StoreSetup/buildStoreBody";
import BusinessTypeStep from "./StoreSetup/BusinessTypeStep";
import IdentityStep from "./StoreSetup/IdentityStep";
import PreferencesStep from "./StoreSetup/PreferencesStep";
import ReviewStep from "./StoreSetup/ReviewStep";
import Button from "../../components/Button";
import IconButton from "../../components/IconButton";
import Screen from "../../components/Screen";
import { useAccount } from "../../hooks/useAccount";
import { confirmDiscard } from "../../hooks/useDiscardGuard";
import { useIsUploadingImage } from "../../hooks/useImageUpload";
import { useCreateStore } from "../../hooks/useStores";
import { closeWorkspace } from "../../state/workspace";
import { colors, radii } from "../../theme";

const STEPS = [IdentityStep, BusinessTypeStep, AddressStep, PreferencesStep, ReviewStep];

export default function StoreSetupScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const { data: account } = useAccount();
  const form = useForm({ defaultValues: DEFAULT_SETUP_VALUES });
  const { isDirty } = form.formState;
  const createStore = useCreateStore();
  const isUploadingImage = useIsUploadingImage();
  const [stepIndex, setStepIndex] = useState(0);
  const [returnsToReview, setReturnsToReview] = useState(false);

  const Step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const canGoBack = stepIndex > 0 || account?.memberships.length > 0 || account?.storefronts.length > 0;

  async function goBack() {
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    else if (!isDirty || (await confirmDiscard(t))) closeWorkspace();
  }

  function editStep(targetStep) {
    setReturnsToReview(true);
    setStepIndex(STEPS.indexOf(targetStep));
  }

  // Only the mounted step's fields are validated.
  const submitStep = form.handleSubmit((values) => {
    if (isLastStep) createStore.mutate(buildStoreBody(values));
    // A new address also sets the currency, which the next step confirms.
    else if (returnsToReview && Step !== AddressStep) setStepIndex(STEPS.indexOf(ReviewStep));
    else setStepIndex(stepIndex + 1);
  });

  return (
    <Screen
      key={stepIndex}
      title={t("setup.stepTitle", { step: stepIndex + 1, stepCount: STEPS.length })}
      hasBackButton={canGoBack}
      onBack={goBack}
      action={
        stepIndex === 0 && (
          <IconButton icon="person-outline" label={t("setup.account")} onPress={() => navigation.navigate("Account")} />
        )
      }
      footer={
        <Button
          label={t(isLastStep ? "setup.submit" : "common.continue")}
          loading={createStore.isPending || isUploadingImage}
          onPress={submitStep}
        />
      }
    >
      <View style={styles.progress}>
        {STEPS.map((_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
      <FormProvider {...form}>
        <Step onSubmit={submitStep} onEditStep={editStep} />
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", gap: 6 },
  segment: { flex: 1, height: 5, borderRadius: radii.full, backgroundColor: `${colors.primary}29` },
  reachedSegment: { backgroundColor: colors.primary },
});
