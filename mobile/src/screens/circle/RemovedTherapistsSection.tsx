import { describeAreaScope, type BlockedMember } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { useConfirm } from "../../components/ConfirmProvider";
import { FieldMessage } from "../../components/form/Field";
import { InitialsAvatar } from "../../components/InitialsAvatar";
import { ItemRow } from "../../components/ItemRow";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { SPACE } from "../../theme";

function RemovedTherapistRow({ therapist }: { therapist: BlockedMember }): ReactNode {
  const { id: membershipId, childId, displayName, missingAreas } = therapist;
  const areas = useCareAreas();
  const requestConfirmation = useConfirm();
  const allowReassignment = useEndpointMutation(childId, "allowReassignment");

  const submission = useAsyncAction(async () => {
    const areasText = missingAreas ? ` They would then see: ${describeAreaScope(missingAreas, areas)}.` : "";
    const isConfirmed = await requestConfirmation({
      title: `Allow ${displayName} to be assigned again?`,
      message: `They get access again only if an organisation you have linked assigns them.${areasText} We'll email you if that happens.`,
      confirmLabel: "Allow reassignment",
    });
    if (isConfirmed)
      await allowReassignment.mutateAsync({
        params: { id: childId, membershipId },
        body: { addedAreas: missingAreas },
      });
  });

  return (
    <ItemRow
      leading={<InitialsAvatar name={displayName} id={null} />}
      title={displayName}
      subtitle={
        missingAreas
          ? "The areas you chose for them aren't shared with their organisation."
          : "You removed them."
      }
    >
      <ActionButton
        label="Allow"
        style={styles.button}
        accessibilityLabel={`Allow ${displayName} to be assigned again`}
        variant="tinted"
        isBusy={submission.isSubmitting}
        onPress={submission.submit}
      />
      <FieldMessage error={submission.errorMessage} />
    </ItemRow>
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

const styles = StyleSheet.create({ button: { alignSelf: "flex-start", marginTop: SPACE.xs } });
