import type { ReactNode } from "react";
import { Notice } from "../../components/Notice";

export function UnsentEntriesNotice(): ReactNode {
  return (
    <Notice
      icon="cloud-upload-outline"
      message="This includes work that is only on this phone. Trends and averages by place will count it once it has been sent."
    />
  );
}
