import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function CircleScreen(): ReactNode {
  return <Page title="Circle" />;
}
