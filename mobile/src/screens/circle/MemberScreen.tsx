import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function MemberScreen(): ReactNode {
  return <Page title="Member" />;
}
