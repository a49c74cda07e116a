import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function DeleteAccountScreen(): ReactNode {
  return <Page title="DeleteAccount" />;
}
