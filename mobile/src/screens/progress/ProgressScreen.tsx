import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function ProgressScreen(): ReactNode {
  return <Page title="Progress" />;
}
