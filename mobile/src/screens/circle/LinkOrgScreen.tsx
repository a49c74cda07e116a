import { codeField, convertToAreaChoice, type OrgLink } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useAccount } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { ItemRow } from "../../components/ItemRow";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { CodeEntryPage } from "../../features/auth/CodeEntryPage";
import { forceLeftToRight } from "../../format/names";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { LinkAreasForm } from "./LinkAreasForm";
import { useLinkChanges } from "./useLinkChanges";

export function LinkOrgScreen({ navigation }: ScreenProps<"LinkOrg">): ReactNode {
  const { client } = useAccount();
  const { id, firstName } = useCurrentChild();
  const linkOrg = useEndpointMutation(id, "linkOrg");
  const { changeAreas } = useLinkChanges(id);
  const [org, setOrg] = useState<{ name: string; linkCode: string; link?: OrgLink }>();

  async function previewLink(linkCode: string): Promise<void> {
    const preview = await client.callEndpoint("previewOrgLink", { params: { id }, body: { linkCode } });
    setOrg({ name: preview.org.name, linkCode, link: preview.link });
  }

  async function saveLink(linkCode: string, areaScope: string[]): Promise<void> {
    await linkOrg.mutateAsync({ params: { id }, body: { linkCode, areaScope } });
    navigation.goBack();
  }

  if (!org) {
    return (
      <CodeEntryPage
        title={t("circle.link.title")}
        subtitle={t("circle.link.subtitle")}
        label={t("circle.link.code")}
        scanner={{
          title: t("circle.link.scanTitle"),
          hint: t("circle.link.scanHint"),
          parseCode: (text) => codeField.safeParse(text).data,
          wrongCodeMessage: t("circle.link.wrongCode"),
        }}
        onSubmit={previewLink}
      />
    );
  }

  const { link } = org;
  const changeCodeButton = (
    <ActionButton label={t("circle.link.changeCode")} variant="plain" onPress={() => setOrg(undefined)} />
  );
  if (link) {
    return (
      <Page
        title={t("circle.link.existingTitle")}
        subtitle={forceLeftToRight(t("circle.link.existingSubtitle", { org: org.name, child: firstName }))}
      >
        <LinkAreasForm
          initialChoice={convertToAreaChoice(link.areaScope)}
          submitLabel={t("circle.link.saveAreas")}
          onSubmit={async ({ areaScope }) => {
            if (await changeAreas(link, areaScope)) navigation.goBack();
          }}
        />
        {changeCodeButton}
      </Page>
    );
  }

  return (
    <Page
      title={t("circle.link.confirmTitle", { org: org.name })}
      subtitle={t("circle.link.confirmSubtitle")}
    >
      <RowGroup>
        <ItemRow
          icon="business-outline"
          tone="blue"
          title={t("circle.link.adminsTitle")}
          subtitle={t("circle.link.adminsMessage", { child: firstName })}
        />
        <ItemRow
          icon="people-outline"
          tone="teal"
          title={t("circle.link.therapistsTitle")}
          subtitle={t("circle.link.therapistsMessage", { child: firstName })}
        />
      </RowGroup>
      <LinkAreasForm
        initialChoice={[]}
        submitLabel={t("circle.link.submit")}
        onSubmit={({ areaScope }) => saveLink(org.linkCode, areaScope)}
      />
      {changeCodeButton}
    </Page>
  );
}
