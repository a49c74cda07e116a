import { useState, type ReactNode } from "react";
import { ActionButton, type ActionButtonProps } from "../../components/ActionButton";

export function FoldedVisits({
  children,
  ...buttonProps
}: Pick<ActionButtonProps, "label" | "tone"> & { children: ReactNode }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ActionButton
        {...buttonProps}
        icon={isExpanded ? "chevron-up" : "chevron-down"}
        variant="tinted"
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}
