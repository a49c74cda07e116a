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
import type { ScreenProps } from "../../navigation/routes";
import { LinkAreasForm } from "./LinkAreasForm";
import { useLinkChanges } from "./useLinkChanges";

const SCANNER_OPTIONS = {
  title: "Scan the link code",
  hint: "Point the camera at the organisation's QR code.",
  parseCode: (text: string): string | undefined => codeField.safeParse(text).data,
  wrongCodeMessage: "That QR code is not an organisation's link code.",
};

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
        title="Link an organisation"
        subtitle="Ask your clinic for its Inchstones link code. Nothing is shared until you confirm on the next step."
        label="Link code"
        scanner={SCANNER_OPTIONS}
        onSubmit={previewLink}
      />
    );
  }

  const { link } = org;
  const changeCodeButton = (
    <ActionButton label="Use a different code" variant="plain" onPress={() => setOrg(undefined)} />
  );
  if (link) {
    return (
      <Page
        title="Already linked"
        subtitle={forceLeftToRight(`${org.name} is already linked to ${firstName}, with these areas.`)}
      >
        <LinkAreasForm
          initialChoice={convertToAreaChoice(link.areaScope)}
          submitLabel="Save areas"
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
      title={`Link ${org.name}?`}
      subtitle="We'll email you each time it assigns someone. You can unlink at any time."
    >
      <RowGroup>
        <ItemRow
          icon="business-outline"
          tone="blue"
          title="Its admins will see"
          subtitle={`${firstName}'s first name and your name. For its own sessions: the therapist, date and time, length and location. No notes, goals, progress or board.`}
        />
        <ItemRow
          icon="people-outline"
          tone="teal"
          title="Anyone it assigns will see"
          subtitle={`Goals, sessions and progress in the areas you choose below, ${firstName}'s details, the circle and the board. They can log sessions and post. An admin can be assigned too.`}
        />
      </RowGroup>
      <LinkAreasForm
        initialChoice={[]}
        submitLabel="Link organisation"
        onSubmit={({ areaScope }) => saveLink(org.linkCode, areaScope)}
      />
      {changeCodeButton}
    </Page>
  );
}
