import { secondFactorCodeField, type AccountProof } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useAccount } from "../../auth/AccountProvider";
import { ItemRow } from "../../components/ItemRow";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { ProofForm } from "../../features/auth/ProofForm";
import { SecondFactorInput } from "../../features/auth/SecondFactorInput";
import { OutcomePage } from "../../features/security/OutcomePage";
import { useRequiringOrg } from "../../features/security/SecondFactorRequirement";
import { useEndpointMutation, useEndpointQuery, useRefresh } from "../../hooks/useEndpoint";
import { t } from "../../i18n";
import { AuthenticatorSetup } from "./AuthenticatorSetup";
import { RecoveryCodesPage } from "./RecoveryCodesPage";

type Change = "replaceCodes" | "turnOff";

interface ChangePageProps {
  change: Change;
  onRecoveryCodes(codes: string[]): void;
}

function ChangePage({ change, onRecoveryCodes }: ChangePageProps): ReactNode {
  const { client } = useAccount();
  const requiringOrg = useRequiringOrg();
  const removal = useEndpointMutation(null, "removeSecondFactor");

  async function applyChange(proof: AccountProof, secondFactorCode: string): Promise<void> {
    const body = { ...proof, secondFactorCode };
    if (change === "turnOff") await removal.mutateAsync({ body });
    else onRecoveryCodes((await client.callEndpoint("replaceRecoveryCodes", { body })).recoveryCodes);
  }

  if (removal.isSuccess)
    return <OutcomePage title={t("security.factor.title")} message={t("security.errors.notOn")} />;
  return (
    <Page title={t("security.factor.title")} subtitle={t(`security.factor.${change}.message`)}>
      {change === "turnOff" && requiringOrg && (
        <Notice
          tone="warning"
          icon="business-outline"
          message={t("security.org.turnOffWarning", { org: requiringOrg.name })}
        />
      )}
      <ProofForm
        field={{
          name: "secondFactorCode",
          schema: secondFactorCodeField,
          render: (props) => <SecondFactorInput {...props} />,
        }}
        submitLabel={t(`security.factor.${change}.action`)}
        onSubmit={applyChange}
      />
    </Page>
  );
}

export function SecondFactorScreen(): ReactNode {
  const query = useEndpointQuery(null, "getSecondFactor", {});
  const refreshData = useRefresh(null);
  const [change, setChange] = useState<Change>();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();

  function showRecoveryCodes(codes: string[]): void {
    setRecoveryCodes(codes);
    void refreshData();
  }

  if (recoveryCodes) return <RecoveryCodesPage codes={recoveryCodes} />;
  if (change) return <ChangePage change={change} onRecoveryCodes={showRecoveryCodes} />;
  if (query.data?.isEnabled === false) return <AuthenticatorSetup onRecoveryCodes={showRecoveryCodes} />;
  return (
    <Page title={t("security.factor.title")}>
      {query.data ? (
        <>
          <Notice
            tone="success"
            icon="shield-checkmark-outline"
            title={t("security.factor.on")}
            message={t("security.factor.onMessage")}
          />
          <RowGroup>
            <ItemRow
              icon="document-text-outline"
              tone={query.data.recoveryCodeCount === 0 ? "warning" : "blue"}
              title={t("security.factor.replaceCodes.action")}
              subtitle={t("security.recovery.count", { count: query.data.recoveryCodeCount })}
              onPress={() => setChange("replaceCodes")}
            />
            <ItemRow
              icon="close-circle-outline"
              tone="danger"
              title={t("security.factor.turnOff.action")}
              onPress={() => setChange("turnOff")}
            />
          </RowGroup>
        </>
      ) : (
        <QueryStatus query={query} />
      )}
    </Page>
  );
}
