import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function CreateOrgScreen(): ReactNode {
  return <Page title="CreateOrg" />;
}
