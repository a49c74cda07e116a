import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function AddendumScreen(): ReactNode {
  return <Page title="Addendum" />;
}
