import type { ProgressWindow } from "@inchstones/core";
import type { ReactNode } from "react";
import { SegmentedPicker } from "../../components/SegmentedPicker";
import { t } from "../../i18n";
import { WINDOWS } from "./useWindowedProgress";

interface WindowControlProps {
  value: ProgressWindow;
  onChange(window: ProgressWindow): void;
}

export function WindowControl(props: WindowControlProps): ReactNode {
  const options = WINDOWS.map((value) => ({ value, label: t(`progress.window.${value}`) }));
  return <SegmentedPicker label={t("progress.window.label")} options={options} {...props} />;
}
