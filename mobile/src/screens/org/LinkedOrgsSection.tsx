import { convertToAreaChoice, describeAreaScope, type OrgLink } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { useConfirm } from "../../components/ConfirmProvider";
import { IconTile } from "../../components/Icon";
import { ItemRow } from "../../components/ItemRow";
import { Column, Row } from "../../components/Layout";
import { ModalSheet } from "../../components/ModalSheet";
import { ErrorNotice } from "../../components/Notice";
import { Panel, RowGroup } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useEndpointMutation, useEndpointQuery } from "../../hooks/useEndpoint";
import { useAppNavigation } from "../../navigation/routes";
import { LinkAreasForm } from "./LinkAreasForm";

function LinkCard({ link: { childId, orgId, orgName, areaScope } }: { link: OrgLink }): ReactNode {
  const areas = useCareAreas();
  const requestConfirmation = useConfirm();
  const updateLink = useEndpointMutation(childId, "updateOrgLink");
  const unlinkOrg = useEndpointMutation(childId, "unlinkOrg");
  const [isEditing, setIsEditing] = useState(false);
  const params = { id: childId, orgId };

  async function saveAreas(body: { areaScope: string[] }): Promise<void> {
    await updateLink.mutateAsync({ params, body });
    setIsEditing(false);
  }

  const unlinking = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Unlink ${orgName}?`,
      message:
        "Its therapists leave the circle at once, unless you invited them yourself. Their sessions stay with you, and the organisation keeps its list of the sessions it delivered.",
      confirmLabel: "Unlink organisation",
      isDestructive: true,
    });
    if (isConfirmed) await unlinkOrg.mutateAsync({ params });
  });

  return (
    <Panel>
      <Row gap="md">
        <IconTile name="business-outline" />
        <Column fill gap="none">
          <AppText variant="label">{orgName}</AppText>
          <AppText variant="small" tone="neutral">
            {describeAreaScope(areaScope, areas)}
          </AppText>
        </Column>
      </Row>
      <ErrorNotice message={unlinking.errorMessage} />
      <Row wrap>
        <ActionButton
          label="Change areas"
          accessibilityLabel={`Change areas for ${orgName}`}
          variant="tinted"
          onPress={() => setIsEditing(true)}
        />
        <ActionButton
          label="Unlink"
          accessibilityLabel={`Unlink ${orgName}`}
          variant="tinted"
          tone="danger"
          isBusy={unlinking.isSubmitting}
          onPress={unlinking.submit}
        />
      </Row>
      {isEditing && (
        <ModalSheet title={orgName} onClose={() => setIsEditing(false)}>
          <AppText tone="neutral">
            This applies to its therapists at once. If you chose areas for one of them yourself, check that
            person afterwards.
          </AppText>
          <LinkAreasForm
            initialChoice={convertToAreaChoice(areaScope)}
            submitLabel="Save areas"
            onSubmit={saveAreas}
          />
        </ModalSheet>
      )}
    </Panel>
  );
}

/** Shown to the circle's owner only. */
export function LinkedOrgsSection(): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId } = useCurrentChild();
  const isOwner = usePermission("manageCircle");
  const query = useEndpointQuery(childId, "listOrgLinks", { params: { id: childId } }, { enabled: isOwner });
  if (!isOwner) return null;

  return (
    <Section title="Organisations">
      <QueryContent query={query}>
        {({ links }) => links.map((link) => <LinkCard key={link.orgId} link={link} />)}
      </QueryContent>
      <RowGroup>
        <ItemRow
          icon="link-outline"
          title="Link an organisation"
          subtitle="Let a clinic assign its own therapists"
          onPress={() => navigation.navigate("LinkOrg", { childId })}
        />
      </RowGroup>
    </Section>
  );
}
