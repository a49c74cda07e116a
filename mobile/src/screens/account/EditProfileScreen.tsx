import type { ReactNode } from "react";
import { Page } from "../../components/Page";

export function EditProfileScreen(): ReactNode {
  return <Page title="Profile" />;
}
