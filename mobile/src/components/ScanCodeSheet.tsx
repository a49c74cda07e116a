import type { ReactNode } from "react";
import { CodeScanner, type CodeScannerProps } from "./CodeScanner";
import { ModalSheet } from "./ModalSheet";

export function ScanCodeSheet({ title, ...props }: CodeScannerProps & { title: string }): ReactNode {
  return (
    <ModalSheet title={title} onClose={props.onClose}>
      <CodeScanner {...props} />
    </ModalSheet>
  );
}
