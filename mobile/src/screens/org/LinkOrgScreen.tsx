import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function LinkOrgScreen(): ReactNode {
  return <Page title="LinkOrg" />;
}
