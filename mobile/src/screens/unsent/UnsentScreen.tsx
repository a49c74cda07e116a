import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function UnsentScreen(): ReactNode {
  return <Page title="Unsent" />;
}
