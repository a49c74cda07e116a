import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function LogSessionScreen(): ReactNode {
  return <Page title="LogSession" />;
}
