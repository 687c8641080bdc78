import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import ChoiceRow from "../../../components/ChoiceRow";
import FormTextField from "../../../components/form/FormTextField";
import Notice from "../../../components/Notice";
import RowGroup from "../../../components/RowGroup";
import SectionHeader from "../../../components/SectionHeader";

const isChoiceField = (field) => Object.keys(field.choices).length > 0;

function ChoiceField({ control, field }) {
  const { value, onChange } = useController({ control, name: field.name }).field;
  return (
    <>
      <SectionHeader title={field.label} />
      <RowGroup>
        {Object.entries(field.choices).map(([choice, label]) => (
          <ChoiceRow key={choice} title={label} selected={choice === value} onPress={() => onChange(choice)} />
        ))}
      </RowGroup>
    </>
  );
}

function KeyFields({ control, fields, isConnected }) {
  const { t } = useTranslation("staff");
  return (
    <>
      <SectionHeader title={t("gatewaySetup.keysTitle")} />
      <Card>
        {fields.map(({ name, label, hint, secret, pattern }) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={label}
            hint={hint}
            required
            validate={(text) =>
              new RegExp(`^(?:${pattern})$`).test(text.trim()) || t("gatewaySetup.invalidKey", { hint })
            }
            secureTextEntry={secret}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            maxLength={500}
          />
        ))}
        <Notice
          tone="success"
          icon="lock-closed-outline"
          message={t(isConnected ? "gatewaySetup.savedKeysNotice" : "gatewaySetup.keysNotice")}
        />
      </Card>
    </>
  );
}

/** The form that the server describes for a gateway: its keys, then its choices. */
export default function CredentialFields({ control, fields, isConnected }) {
  const keyFields = fields.filter((field) => !isChoiceField(field));
  return (
    <>
      {keyFields.length > 0 && <KeyFields control={control} fields={keyFields} isConnected={isConnected} />}
      {fields.filter(isChoiceField).map((field) => (
        <ChoiceField key={field.name} control={control} field={field} />
      ))}
    </>
  );
}
