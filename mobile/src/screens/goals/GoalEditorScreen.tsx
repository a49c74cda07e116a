import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function GoalEditorScreen(): ReactNode {
  return <Page title="GoalEditor" />;
}
