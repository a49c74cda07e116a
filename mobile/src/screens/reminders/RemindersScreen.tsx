import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function RemindersScreen(): ReactNode {
  return <Page title="Reminders" />;
}
