import { describeAreaScope, type BlockedMember } from "@inchstones/core";
import type { ReactNode } from "react";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { InactiveMemberRow } from "../../features/members/InactiveMemberRow";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useEndpointMutation } from "../../hooks/useEndpoint";

function RemovedTherapistRow({ therapist }: { therapist: BlockedMember }): ReactNode {
  const { id: membershipId, childId, displayName, missingAreas } = therapist;
  const areas = useCareAreas();
  const allowReassignment = useEndpointMutation(childId, "allowReassignment");
  const areasText = missingAreas ? ` They would then see: ${describeAreaScope(missingAreas, areas)}.` : "";

  return (
    <InactiveMemberRow
      name={displayName}
      subtitle={
        missingAreas
          ? "The areas you chose for them aren't shared with their organisation."
          : "You removed them."
      }
      button={{ label: "Allow", accessibilityLabel: `Allow ${displayName} to be assigned again` }}
      confirmation={{
        title: `Allow ${displayName} to be assigned again?`,
        message: `They get access again only if an organisation you have linked assigns them.${areasText} We'll email you if that happens.`,
        confirmLabel: "Allow reassignment",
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
    <Section
      title="Former members"
      description="Their organisation can't assign them again unless you allow it."
    >
      <RowGroup>
        {therapists.map((therapist) => (
          <RemovedTherapistRow key={therapist.id} therapist={therapist} />
        ))}
      </RowGroup>
    </Section>
  );
}
