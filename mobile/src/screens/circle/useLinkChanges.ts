import { describeAreaScope, isSameAreaScope, type Changes, type OrgLink } from "@inchstones/core";
import { useAccount } from "../../auth/AccountProvider";
import { useConfirm } from "../../components/ConfirmProvider";
import { describeScopeChanges } from "../../features/members/orgText";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useEndpointMutation, useRefreshAfterSave } from "../../hooks/useEndpoint";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { t } from "../../i18n";

interface LinkChanges {
  /** `link` is as it was when the form opened. Resolves to false if the user cancels. */
  changeAreas(link: OrgLink, areaScope: string[]): Promise<boolean>;
  unlinkOrg(link: OrgLink): Promise<void>;
}

/** Each change first names who gains and loses what. */
export function useLinkChanges(childId: string): LinkChanges {
  const { client } = useAccount();
  const areas = useCareAreas();
  const requestConfirmation = useConfirm();
  const updateLink = useEndpointMutation(childId, "updateOrgLink");
  const deleteLink = useEndpointMutation(childId, "unlinkOrg");
  const refreshData = useRefreshAfterSave(childId);
  const saveChanges = useSaveChanges<Pick<OrgLink, "areaScope">>({
    areaScope: {
      label: t("circle.link.sharedAreas"),
      formatValue: (areaScope) => describeAreaScope(areaScope, areas, t),
    },
  });

  async function loadEffectsText({ orgId }: OrgLink, areaScope: string[] | null): Promise<string> {
    const { changes } = await client.callEndpoint("previewLinkChange", {
      params: { id: childId, orgId },
      body: { areaScope },
    });
    return describeScopeChanges(changes, areas);
  }

  async function sendAreas(
    link: OrgLink,
    { areaScope, expected }: Changes<Pick<OrgLink, "areaScope">>,
  ): Promise<boolean> {
    // The user has kept the areas that were saved somewhere else.
    if (!areaScope) return refreshData().then(() => true);
    const isConfirmed = await requestConfirmation({
      title: t("circle.link.changeAreasTitle", { org: link.orgName }),
      message: [
        await loadEffectsText(link, areaScope),
        t("circle.link.changeAreasMessage", { areas: describeAreaScope(areaScope, areas, t) }),
      ].join("\n\n"),
      confirmLabel: t("circle.link.changeAreas"),
    });
    if (isConfirmed)
      await updateLink.mutateAsync({
        params: { id: childId, orgId: link.orgId },
        body: { areaScope, expected },
      });
    return isConfirmed;
  }

  return {
    async changeAreas(link, areaScope) {
      if (isSameAreaScope(areaScope, link.areaScope)) return true;
      return saveChanges({
        original: link,
        values: { areaScope },
        sendChanges: (changes) => sendAreas(link, changes),
      });
    },

    async unlinkOrg(link) {
      const isConfirmed = await requestConfirmation({
        title: t("circle.link.unlinkTitle", { org: link.orgName }),
        message: [await loadEffectsText(link, null), t("circle.link.unlinkMessage")].join("\n\n"),
        confirmLabel: t("circle.link.unlinkConfirm"),
        isDestructive: true,
      });
      if (isConfirmed) await deleteLink.mutateAsync({ params: { id: childId, orgId: link.orgId } });
    },
  };
}
