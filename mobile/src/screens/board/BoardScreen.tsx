import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function BoardScreen(): ReactNode {
  return <Page title="Board" />;
}
