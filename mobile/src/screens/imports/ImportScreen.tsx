import type { ImportOutcome } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useSheetPreview } from "../../hooks/useSheetPreview";
import { PreviewStep } from "./PreviewStep";
import { ResultStep } from "./ResultStep";
import { SourceStep } from "./SourceStep";

export function ImportScreen(): ReactNode {
  const reading = useSheetPreview(useCurrentChild().id);
  // Kept here, so that pasted cells can be corrected after a look at the preview.
  const [pastedText, setPastedText] = useState<string>();
  const [result, setResult] = useState<ImportOutcome>();
  const disableGuard = useDiscardGuard(!result && Boolean(reading.preview || pastedText));

  if (result) return <ResultStep result={result} />;
  if (reading.sheet)
    return (
      <PreviewStep sheet={reading.sheet} reading={reading} onSend={disableGuard} onImported={setResult} />
    );
  return (
    <SourceStep
      pastedText={pastedText}
      onChangePastedText={setPastedText}
      onChooseSheet={reading.readSheet}
    />
  );
}
