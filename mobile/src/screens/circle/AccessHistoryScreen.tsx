import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function AccessHistoryScreen(): ReactNode {
  return <Page title="AccessHistory" />;
}
