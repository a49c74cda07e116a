import { parseAppLink } from "@inchstones/core";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { CodeScanner, type CodeScannerProps } from "../../components/CodeScanner";
import { Page } from "../../components/Page";

function parseInviteCode(text: string): string | undefined {
  const link = parseAppLink(text);
  return link?.kind === "invite" ? link.code : undefined;
}

/** Not a sheet: a scan can open ConfirmEmailSheet at once, and iOS presents one modal at a time. */
export function ScanInvitePage(props: Pick<CodeScannerProps, "onCodeScanned" | "onClose">): ReactNode {
  // The screen stays mounted behind other tabs, where the camera must be off.
  const isFocused = useIsFocused();
  return (
    <Page title="Scan the invite">
      {isFocused && (
        <CodeScanner
          {...props}
          hint="Point the camera at the QR code on the other phone."
          parseCode={parseInviteCode}
          wrongCodeMessage="That QR code is not an Inchstones invite."
        />
      )}
    </Page>
  );
}
