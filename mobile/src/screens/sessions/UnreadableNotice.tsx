import type { ReactNode } from "react";
import { Notice } from "../../components/Notice";

export function UnreadableNotice({ title }: { title: string }): ReactNode {
  return (
    <Notice
      tone="warning"
      icon="warning-outline"
      title={title}
      message="The text is damaged on the server. Whoever runs the server may be able to recover it from a backup."
    />
  );
}
