import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function GoalProgressScreen(): ReactNode {
  return <Page title="GoalDetail" />;
}
