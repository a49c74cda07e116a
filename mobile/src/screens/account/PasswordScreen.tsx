import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function PasswordScreen(): ReactNode {
  return <Page title="Password" />;
}
