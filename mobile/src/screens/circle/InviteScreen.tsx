import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function InviteScreen(): ReactNode {
  return <Page title="Invite" />;
}
