import { parseAppLink } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useAccount } from "../../auth/AccountProvider";
import { CodeEntryPage } from "../../features/auth/CodeEntryPage";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { InvitePreviewStep, type PreviewedInvite } from "./InvitePreviewStep";

function parseInviteCode(text: string): string | undefined {
  const link = parseAppLink(text);
  return link?.kind === "invite" ? link.code : undefined;
}

function AcceptInviteFlow({ linkCode }: { linkCode: string | undefined }): ReactNode {
  const { client } = useAccount();
  const [invite, setInvite] = useState<PreviewedInvite>();

  async function previewInvite(code: string): Promise<void> {
    const response = await client.callEndpoint("previewInvite", { body: { code } });
    setInvite({ ...response.invite, code });
  }

  if (invite) return <InvitePreviewStep invite={invite} />;
  return (
    <CodeEntryPage
      title={t("circle.accept.title")}
      subtitle={t("circle.accept.subtitle")}
      label={t("circle.accept.code")}
      scanner={{
        title: t("circle.accept.scanTitle"),
        hint: t("circle.accept.scanHint"),
        parseCode: parseInviteCode,
        wrongCodeMessage: t("circle.accept.wrongCode"),
      }}
      initialCode={linkCode}
      onSubmit={previewInvite}
    />
  );
}

export function AcceptInviteScreen({ route }: ScreenProps<"AcceptInvite">): ReactNode {
  const linkCode = route.params?.code;
  // The key restarts the flow when another link is opened.
  return <AcceptInviteFlow key={linkCode} linkCode={linkCode} />;
}
