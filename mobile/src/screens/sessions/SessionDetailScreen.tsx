import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function SessionDetailScreen(): ReactNode {
  return <Page title="SessionDetail" />;
}
