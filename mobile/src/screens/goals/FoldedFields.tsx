import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";

interface FoldedFieldsProps {
  /** Of the button that shows the fields. */
  label: string;
  hasValue: boolean;
  children: ReactNode;
}

/** Optional fields. A stored or example value opens them, and they then stay open even if they are emptied. */
export function FoldedFields({ label, hasValue, children }: FoldedFieldsProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && hasValue) setIsOpen(true);
  return isOpen ? (
    children
  ) : (
    <ActionButton label={label} variant="tinted" tone="neutral" onPress={() => setIsOpen(true)} />
  );
}
