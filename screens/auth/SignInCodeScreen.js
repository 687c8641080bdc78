import { useState } from "react";
import { useTranslation } from "react-i18next";

import CodeInput, { CODE_LENGTH } from "./SignInCode/CodeInput";
import SignInFrame from "./SignInFrame";
import { useSignInCompletion } from "./useSignInCompletion";
import Button from "../../components/Button";
import { useSendSignInCode, useVerifySignInCode } from "../../hooks/useAccount";
import { useCurrentTime } from "../../hooks/useCurrentTime";

const RESEND_DELAY_SECONDS = 30;

function ResendButton({ email }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime(1000);
  const [sentAt, setSentAt] = useState(currentTime);
  const sendCode = useSendSignInCode();
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor((currentTime - sentAt) / 1000);
  const countdown = remainingSeconds > 0 ? ` · 0:${String(remainingSeconds).padStart(2, "0")}` : "";

  return (
    <Button
      variant="link"
      label={t("auth.resend") + countdown}
      disabled={remainingSeconds > 0}
      loading={sendCode.isPending}
      onPress={() => sendCode.mutate(email, { onSuccess: () => setSentAt(currentTime) })}
    />
  );
}

export default function SignInCodeScreen({ route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const [code, setCode] = useState("");
  const verifyCode = useVerifySignInCode();
  const completeSignIn = useSignInCompletion();
  const isCodeRefused = verifyCode.error?.code === "invalid_sign_in_code" && verifyCode.variables.code === code;

  const submitCode = (submittedCode) =>
    verifyCode.mutate({ email, code: submittedCode }, { onSuccess: completeSignIn });

  function changeCode(nextCode) {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) submitCode(nextCode);
  }

  return (
    <SignInFrame
      illustration="key"
      title={t("auth.codeTitle")}
      message={t("auth.codeHint", { email })}
      field={
        <CodeInput
          value={code}
          onChange={changeCode}
          error={isCodeRefused ? t("errors.invalid_sign_in_code") : undefined}
        />
      }
      footer={
        <Button
          label={t("common.continue")}
          disabled={code.length < CODE_LENGTH}
          loading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <ResendButton email={email} />
    </SignInFrame>
  );
}
