import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function ReviewPackScreen(): ReactNode {
  return <Page title="ReviewPack" />;
}
