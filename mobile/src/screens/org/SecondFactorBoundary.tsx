import type { ReactNode } from "react";
import { Page } from "../../components/Page";
import { SecondFactorNotice } from "../../features/security/SecondFactorRequirement";
import { useIsOrgWithheld } from "../../features/security/useIsOrgWithheld";
import { useCurrentOrg } from "../../hooks/useOrgs";
import { OrgSwitcher } from "./OrgSwitcher";

/** Replaces an organisation's screen while the admin lacks a second factor that it requires. */
export function SecondFactorBoundary({ children }: { children: ReactNode }): ReactNode {
  const org = useCurrentOrg();
  if (!useIsOrgWithheld(org)) return children;
  return (
    <Page title={org.name} titleAction={<OrgSwitcher />}>
      <SecondFactorNotice org={org} />
    </Page>
  );
}
