import {
  ABOUT_ME_LIMITS,
  aboutMeFieldsSchema,
  ALERT_FIELDS,
  countCodePoints,
  EMPTY_ABOUT_ME,
  TOPIC_FIELDS,
  type AboutMeFields,
  type AlertField,
  type CallContact,
  type TopicField,
} from "@inchstones/core";
import { pick } from "es-toolkit";
import type { ReactNode } from "react";
import { useFieldArray, useWatch, type Control } from "react-hook-form";
import { ActionButton } from "../../components/ActionButton";
import { FormInput } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { Panel } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { DraftFormBoundary } from "../../features/sync/DraftFormBoundary";
import { DraftNotice } from "../../features/sync/DraftNotice";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDraftedForm } from "../../hooks/useDraftedForm";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useHome } from "../../hooks/useHome";
import { useSaveChanges, type FieldDescriptions } from "../../hooks/useSaveChanges";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

const FIELD_NAMES = aboutMeFieldsSchema.keyof().options;
/** The count of characters replaces the hint once a field is this full. */
const COUNTER_THRESHOLD = 0.8;

interface FormPartProps {
  control: Control<AboutMeFields>;
}

function describeFields(): FieldDescriptions<AboutMeFields> {
  const textEntries = [...ALERT_FIELDS, ...TOPIC_FIELDS].map((field) => [
    field,
    { label: t(`aboutMe.fields.${field}`), isMultiline: true },
  ]);
  const formatContacts = (contacts: CallContact[]): string =>
    contacts.map(({ name, phone }) => t("common.labeledValue", { label: name, value: phone })).join("\n");
  return {
    ...Object.fromEntries(textEntries),
    contacts: { label: t("aboutMe.fields.contacts"), formatValue: formatContacts },
  };
}

function TextField({
  control,
  name,
  max,
}: FormPartProps & { name: AlertField | TopicField; max: number }): ReactNode {
  const length = countCodePoints(useWatch({ control, name }));
  const hint =
    length >= COUNTER_THRESHOLD * max
      ? t("aboutMe.editor.counter", { length, max })
      : t(`aboutMe.hints.${name}`);
  return (
    <FormInput control={control} name={name} multiline label={t(`aboutMe.fields.${name}`)} hint={hint} />
  );
}

function ContactFields({ control }: FormPartProps): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: "contacts" });
  return (
    <Section title={t("aboutMe.fields.contacts")}>
      {fields.map(({ id }, index) => (
        <Panel key={id}>
          <FormInput
            control={control}
            name={`contacts.${index}.name`}
            label={t("aboutMe.editor.contactName", { position: index + 1 })}
            hint={t("aboutMe.hints.contactName")}
            autoCapitalize="words"
          />
          <FormInput
            control={control}
            name={`contacts.${index}.phone`}
            label={t("aboutMe.editor.contactPhone", { position: index + 1 })}
            inputMode="tel"
          />
          <ActionButton
            label={t("aboutMe.editor.removeContact", { position: index + 1 })}
            variant="plain"
            tone="danger"
            onPress={() => remove(index)}
          />
        </Panel>
      ))}
      {fields.length < ABOUT_ME_LIMITS.contacts && (
        <ActionButton
          label={t("aboutMe.editor.addContact")}
          icon="add"
          variant="tinted"
          onPress={() => append({ name: "", phone: "" })}
        />
      )}
    </Section>
  );
}

function AboutMeForm({ page }: { page: AboutMeFields }): ReactNode {
  const navigation = useAppNavigation();
  const { id, firstName } = useCurrentChild();
  const updateAboutMe = useEndpointMutation(id, "updateAboutMe");
  const saveChanges = useSaveChanges(describeFields());
  const { form, submission, original, draft } = useDraftedForm({
    kind: "aboutMe",
    childId: id,
    schema: aboutMeFieldsSchema,
    saved: pick(page, FIELD_NAMES),
    buildValues: (fields) => fields,
    textFields: FIELD_NAMES,
    onSubmit: savePage,
  });
  const { control } = form;

  async function savePage(values: AboutMeFields): Promise<void> {
    await saveChanges({
      original,
      values,
      sendChanges: (body) => updateAboutMe.mutateAsync({ params: { id }, body }),
    });
    await draft.closeDraft();
    navigation.goBack();
  }

  return (
    <Page
      title={t("aboutMe.editor.title")}
      subtitle={t("aboutMe.editor.subtitle", { name: firstName })}
      footer={<SubmitButton label={t("common.saveChanges")} submission={submission} />}
    >
      <DraftNotice draft={draft} />
      <Section title={t("aboutMe.safety.heading")} description={t("aboutMe.editor.safetyHint")}>
        {ALERT_FIELDS.map((name) => (
          <TextField key={name} control={control} name={name} max={ABOUT_ME_LIMITS.alert} />
        ))}
      </Section>
      <Section title={t("aboutMe.editor.topics")}>
        {TOPIC_FIELDS.map((name) => (
          <TextField key={name} control={control} name={name} max={ABOUT_ME_LIMITS.topic} />
        ))}
      </Section>
      <ContactFields control={control} />
    </Page>
  );
}

export function AboutMeEditorScreen(): ReactNode {
  const query = useHome(useCurrentChild().id);
  if (query.data)
    return (
      <DraftFormBoundary>
        <AboutMeForm page={query.data.aboutMe ?? EMPTY_ABOUT_ME} />
      </DraftFormBoundary>
    );
  return (
    <Page title={t("aboutMe.editor.title")}>
      <QueryStatus query={query} />
    </Page>
  );
}
