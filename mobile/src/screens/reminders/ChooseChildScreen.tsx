import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function ChooseChildScreen(): ReactNode {
  return <Page title="ChooseChild" />;
}
