import { isSecondFactorMissing, type Org } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useCredentials } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { useConfirm } from "../../components/ConfirmProvider";
import { FieldMessage } from "../../components/form/Field";
import { Notice } from "../../components/Notice";
import { SwitchCard } from "../../components/SwitchCard";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useCurrentOrg, useOrgs } from "../../hooks/useOrgs";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

/** One of the user's organisations that requires a second factor, if any does. */
export function useRequiringOrg(): Org | undefined {
  return useOrgs().data?.orgs.find(({ requiresSecondFactor }) => requiresSecondFactor);
}

function SetUpButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ActionButton
      label={t("security.org.setUp")}
      onPress={() => navigation.navigate("AccountTab", { screen: "SecondFactor", initial: false })}
    />
  );
}

/** Says why what `org` gave is missing. Renders nothing while the user meets its requirement. */
export function SecondFactorNotice({ org }: { org: Org | undefined }): ReactNode {
  const { user } = useCredentials();
  if (!org || !isSecondFactorMissing(org, user)) return null;
  return (
    <Notice
      tone="warning"
      icon="shield-checkmark-outline"
      title={t("security.org.title", { org: org.name })}
      message={t("security.org.message")}
    >
      <SetUpButton />
    </Notice>
  );
}

/** An admin's control, which saves at once. */
export function SecondFactorOption(): ReactNode {
  const { id, requiresSecondFactor } = useCurrentOrg();
  const requestConfirmation = useConfirm();
  const updateOrg = useEndpointMutation(null, "updateOrg");
  const { user } = useCredentials();
  const [isSetupOffered, setIsSetupOffered] = useState(false);

  const change = useAsyncAction(async () => {
    if (!user.hasSecondFactor) return setIsSetupOffered(true);
    const direction = requiresSecondFactor ? "stop" : "start";
    const isConfirmed = await requestConfirmation({
      title: t(`security.org.${direction}.title`),
      message: t(`security.org.${direction}.message`),
      confirmLabel: t(`security.org.${direction}.confirm`),
    });
    if (isConfirmed)
      await updateOrg.mutateAsync({ params: { id }, body: { requiresSecondFactor: !requiresSecondFactor } });
  }, requiresSecondFactor);

  return (
    <SwitchCard
      icon="shield-checkmark-outline"
      tone="teal"
      title={t("security.org.label")}
      description={t("security.org.hint")}
      isOn={requiresSecondFactor}
      onToggle={() => change.submit()}
    >
      <FieldMessage error={change.errorMessage} />
      {isSetupOffered && !user.hasSecondFactor && (
        <>
          <FieldMessage error={t("security.errors.adminFirst")} />
          <SetUpButton />
        </>
      )}
    </SwitchCard>
  );
}
