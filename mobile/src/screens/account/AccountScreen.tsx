import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function AccountScreen(): ReactNode {
  return <Page title="Account" />;
}
