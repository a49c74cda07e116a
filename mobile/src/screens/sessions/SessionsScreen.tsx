import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function SessionsScreen(): ReactNode {
  return <Page title="Sessions" />;
}
