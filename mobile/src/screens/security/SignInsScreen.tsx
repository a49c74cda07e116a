import type { ActiveSignIn } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { FieldMessage } from "../../components/form/Field";
import { SubmitButton } from "../../components/form/SubmitButton";
import { IconButton } from "../../components/IconButton";
import { ItemRow } from "../../components/ItemRow";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { formatDate, formatDayAndTime } from "../../format/dates";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useEndpointMutation, useEndpointQuery, useRefresh } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

function SignInRow({ signIn }: { signIn: ActiveSignIn }): ReactNode {
  const endSignIn = useEndpointMutation(null, "endSignIn");
  const device = signIn.deviceName ?? t("security.signIns.unknownDevice");

  const ending = useConfirmedAction(
    {
      title: t("security.signIns.endTitle", { device }),
      message: t("security.signIns.endMessage"),
      confirmLabel: t("account.signOut.action"),
      isDestructive: true,
    },
    () => endSignIn.mutateAsync({ params: { id: signIn.id } }),
  );

  return (
    <ItemRow
      icon="phone-portrait-outline"
      tone={signIn.isCurrent ? "success" : "neutral"}
      title={device}
      subtitle={
        signIn.isCurrent
          ? t("security.signIns.current")
          : t("security.signIns.lastUsed", { time: formatDayAndTime(signIn.lastUsedAt) })
      }
      trailing={
        !signIn.isCurrent && (
          <IconButton
            label={t("security.signIns.end", { device })}
            icon="log-out-outline"
            tone="danger"
            disabled={ending.isSubmitting}
            onPress={ending.submit}
          />
        )
      }
    >
      <AppText variant="small" tone="neutral">
        {t("security.signIns.since", { date: formatDate(signIn.createdAt) })}
      </AppText>
      <FieldMessage error={ending.errorMessage} />
    </ItemRow>
  );
}

export function SignInsScreen(): ReactNode {
  const query = useEndpointQuery(null, "listSignIns", {});
  const refreshData = useRefresh(null);
  const endOtherSignIns = useEndpointMutation(null, "endOtherSignIns");

  const ending = useConfirmedAction(
    {
      title: t("security.signIns.endOthersTitle"),
      message: t("security.signIns.endMessage"),
      confirmLabel: t("account.signOut.action"),
      isDestructive: true,
    },
    () => endOtherSignIns.mutateAsync({}),
  );

  return (
    <Page
      title={t("security.signIns.title")}
      subtitle={t("security.signIns.subtitle")}
      onRefresh={refreshData}
    >
      <QueryContent query={query}>
        {({ signIns }) => (
          <>
            <RowGroup>
              {signIns.map((signIn) => (
                <SignInRow key={signIn.id} signIn={signIn} />
              ))}
            </RowGroup>
            {signIns.length > 1 && (
              <SubmitButton
                label={t("security.signIns.endOthers")}
                variant="tinted"
                tone="danger"
                submission={ending}
              />
            )}
          </>
        )}
      </QueryContent>
    </Page>
  );
}
