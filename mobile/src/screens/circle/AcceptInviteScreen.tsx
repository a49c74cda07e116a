import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function AcceptInviteScreen(): ReactNode {
  return <Page title="AcceptInvite" />;
}
