import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function ExportScreen(): ReactNode {
  return <Page title="Export" />;
}
