import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { StatusMessage } from "../../components/StatusMessage";

export function NoChildrenMessage({ onShowCode }: { onShowCode(): void }): ReactNode {
  return (
    <StatusMessage
      icon="link-outline"
      title="No children are linked yet"
      message="You can assign a therapist only after the child's family has linked with your code."
    >
      <ActionButton label="Show link code" icon="qr-code-outline" onPress={onShowCode} />
    </StatusMessage>
  );
}
