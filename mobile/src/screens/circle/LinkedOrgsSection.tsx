import { convertToAreaChoice, describeAreaScope, type OrgLink } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/Icon";
import { ItemRow } from "../../components/ItemRow";
import { Column, Row } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { Panel, RowGroup } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useEndpointQuery } from "../../hooks/useEndpoint";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { LinkAreasForm } from "./LinkAreasForm";
import { useLinkChanges } from "./useLinkChanges";

function LinkCard({ link }: { link: OrgLink }): ReactNode {
  const { childId, orgName, areaScope } = link;
  const areas = useCareAreas();
  const { changeAreas, unlinkOrg } = useLinkChanges(childId);
  const unlinking = useAsyncAction(() => unlinkOrg(link));
  /** The link as it was when editing began. */
  const [editedLink, setEditedLink] = useState<OrgLink>();

  if (editedLink) {
    return (
      <Panel>
        <AppText variant="subheading">{orgName}</AppText>
        <LinkAreasForm
          initialChoice={convertToAreaChoice(editedLink.areaScope)}
          submitLabel={t("circle.link.saveAreas")}
          onSubmit={async (values) => {
            if (await changeAreas(editedLink, values.areaScope)) setEditedLink(undefined);
          }}
        />
        <ActionButton
          label={t("circle.link.keepAreas")}
          variant="plain"
          onPress={() => setEditedLink(undefined)}
        />
      </Panel>
    );
  }

  return (
    <Panel>
      <Row gap="md">
        <IconTile name="business-outline" tone="teal" />
        <Column fill gap="none">
          <AppText variant="label">{orgName}</AppText>
          <AppText variant="small" tone="neutral">
            {describeAreaScope(areaScope, areas, t)}
          </AppText>
        </Column>
      </Row>
      <ErrorNotice message={unlinking.errorMessage} />
      <Row wrap>
        <ActionButton
          label={t("circle.link.changeAreas")}
          accessibilityLabel={t("circle.link.changeAreasLabel", { org: orgName })}
          variant="tinted"
          onPress={() => setEditedLink(link)}
        />
        <ActionButton
          label={t("circle.link.unlink")}
          accessibilityLabel={t("circle.link.unlinkLabel", { org: orgName })}
          variant="tinted"
          tone="danger"
          isBusy={unlinking.isSubmitting}
          onPress={unlinking.submit}
        />
      </Row>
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
    <Section title={t("circle.link.section")}>
      <QueryContent query={query}>
        {({ links }) => links.map((link) => <LinkCard key={link.orgId} link={link} />)}
      </QueryContent>
      <RowGroup>
        <ItemRow
          icon="link-outline"
          tone="teal"
          title={t("circle.link.title")}
          subtitle={t("circle.link.hint")}
          onPress={() => navigation.navigate("LinkOrg", { childId })}
        />
      </RowGroup>
    </Section>
  );
}
