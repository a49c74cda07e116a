import type { ProgressWindow } from "@inchstones/core";
import type { ReactNode } from "react";
import { ChipGroup, type ChipOption } from "../../components/Chips";

const WINDOW_OPTIONS: ChipOption<ProgressWindow>[] = [
  { value: "4w", label: "4 weeks" },
  { value: "3m", label: "3 months" },
  { value: "all", label: "All time" },
];

interface WindowChipsProps {
  value: ProgressWindow;
  onChange(window: ProgressWindow): void;
}

export function WindowChips(props: WindowChipsProps): ReactNode {
  return <ChipGroup label="Period" options={WINDOW_OPTIONS} {...props} />;
}
