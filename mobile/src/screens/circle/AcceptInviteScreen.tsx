import { useState, type ReactNode } from "react";
import type { ScreenProps } from "../../navigation/routes";
import { InviteCodeStep, type PreviewedInvite } from "./InviteCodeStep";
import { InvitePreviewStep } from "./InvitePreviewStep";

function AcceptInviteFlow({ linkCode }: { linkCode: string | undefined }): ReactNode {
  const [invite, setInvite] = useState<PreviewedInvite>();
  return invite ? (
    <InvitePreviewStep invite={invite} />
  ) : (
    <InviteCodeStep linkCode={linkCode} onPreviewed={setInvite} />
  );
}

export function AcceptInviteScreen({ route }: ScreenProps<"AcceptInvite">): ReactNode {
  const linkCode = route.params?.code;
  // The key restarts the flow when another link is opened.
  return <AcceptInviteFlow key={linkCode} linkCode={linkCode} />;
}
