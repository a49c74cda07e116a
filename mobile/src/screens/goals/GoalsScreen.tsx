import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function GoalsScreen(): ReactNode {
  return <Page title="Goals" />;
}
