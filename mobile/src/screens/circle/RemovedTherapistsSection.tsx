import { describeAreaScope, type BlockedMember } from "@inchstones/core";
import type { ReactNode } from "react";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { InactiveMemberRow } from "../../features/members/InactiveMemberRow";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

function RemovedTherapistRow({ therapist }: { therapist: BlockedMember }): ReactNode {
  const { id: membershipId, childId, displayName, missingAreas } = therapist;
  const areas = useCareAreas();
  const allowReassignment = useEndpointMutation(childId, "allowReassignment");

  return (
    <InactiveMemberRow
      name={displayName}
      subtitle={missingAreas ? t("circle.former.areasNotShared") : t("circle.former.removed")}
      button={{
        label: t("circle.former.allow"),
        accessibilityLabel: t("circle.former.allowLabel", { name: displayName }),
      }}
      confirmation={{
        title: t("circle.former.allowTitle", { name: displayName }),
        message: missingAreas
          ? t("circle.former.allowAreasMessage", { areas: describeAreaScope(missingAreas, areas, t) })
          : t("circle.former.allowMessage"),
        confirmLabel: t("circle.former.allowConfirm"),
      }}
      onConfirmed={() =>
        allowReassignment.mutateAsync({
          params: { id: childId, membershipId },
          body: { addedAreas: missingAreas },
        })
      }
    />
  );
}

export function RemovedTherapistsSection({ therapists }: { therapists: BlockedMember[] }): ReactNode {
  if (therapists.length === 0) return null;
  return (
    <Section title={t("circle.former.title")} description={t("circle.former.description")}>
      <RowGroup>
        {therapists.map((therapist) => (
          <RemovedTherapistRow key={therapist.id} therapist={therapist} />
        ))}
      </RowGroup>
    </Section>
  );
}
