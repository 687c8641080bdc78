import { useState } from "react";
import { useFieldArray, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import OptionGroupCard, { buildEmptyGroup } from "./OptionGroupCard";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Chip from "../../../components/Chip";
import EmptyState from "../../../components/EmptyState";
import FormTextField from "../../../components/form/FormTextField";
import HorizontalScroller from "../../../components/HorizontalScroller";
import Screen from "../../../components/Screen";
import { confirmDiscard, useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useStore } from "../../../state/store";
import { getLanguage } from "../../../utils/languages";
import { fillMissingNames } from "../languageNames";

const MAX_GROUP_COUNT = 20;

function buildFormValues(groups, langs) {
  const fillNames = (entry) => ({ ...entry, names: fillMissingNames(entry.names, langs) });
  return { groups: groups.map((group) => ({ ...fillNames(group), options: group.options.map(fillNames) })) };
}

function GroupTranslations({ control, name, group, lang }) {
  const { defaultLang } = useStore();
  return (
    <Card>
      <FormTextField control={control} name={`${name}.names.${lang}`} label={group.names[defaultLang]} />
      {group.options.map((option, index) => (
        <FormTextField
          key={index}
          control={control}
          name={`${name}.options.${index}.names.${lang}`}
          label={option.names[defaultLang]}
        />
      ))}
    </Card>
  );
}

/** A page of the item editor. Groups are built in the default language; another language edits only their names. */
export default function OptionGroupsEditor({ groups, onChange, onClose }) {
  const { t } = useTranslation("staff");
  const { langs, defaultLang } = useStore();
  const [lang, setLang] = useState(defaultLang);
  const { control, formState, getValues, handleSubmit } = useForm({ defaultValues: buildFormValues(groups, langs) });
  const { fields, append, remove } = useFieldArray({ control, name: "groups", keyName: "key" });
  const { isDirty } = formState;
  const isTranslating = lang !== defaultLang;
  const addGroup = () => append(buildEmptyGroup(langs), { shouldFocus: false });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard(t))) onClose();
  }
  // The iOS back gesture leaves the whole item editor.
  useDiscardGuard(true);

  function applyGroups(values) {
    if (isDirty) onChange(values.groups);
    onClose();
  }

  return (
    <Screen
      title={t("optionGroups.title")}
      onBack={requestClose}
      footer={<Button label={t("common.done")} onPress={handleSubmit(applyGroups)} />}
    >
      {langs.length > 1 && fields.length > 0 && (
        <HorizontalScroller>
          {langs.map((code) => (
            <Chip
              key={code}
              label={getLanguage(code).englishName}
              selected={code === lang}
              onPress={handleSubmit(() => setLang(code))}
            />
          ))}
        </HorizontalScroller>
      )}
      {fields.map(({ key }, index) => {
        const name = `groups.${index}`;
        return isTranslating ? (
          <GroupTranslations key={key + lang} control={control} name={name} group={getValues(name)} lang={lang} />
        ) : (
          <OptionGroupCard key={key} control={control} name={name} onRemove={() => remove(index)} />
        );
      })}
      {fields.length === 0 && (
        <EmptyState
          illustration="catalog"
          title={t("optionGroups.emptyTitle")}
          message={t("optionGroups.emptyMessage")}
          actionLabel={t("optionGroups.addGroup")}
          actionIcon="add"
          onAction={addGroup}
        />
      )}
      {!isTranslating && fields.length > 0 && fields.length < MAX_GROUP_COUNT && (
        <Button variant="secondary" icon="add" label={t("optionGroups.addGroup")} onPress={addGroup} />
      )}
    </Screen>
  );
}
