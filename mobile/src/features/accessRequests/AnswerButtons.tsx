import type { ActivityItem } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton, type ActionButtonProps } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Row } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

/** The owner's answer to the request to manage goals that `item` is about. */
export function AnswerButtons({ item, onGranted }: { item: ActivityItem; onGranted(): void }): ReactNode {
  const { id, childId, actorName: name } = item;
  const { mutateAsync, isPending, variables, error } = useEndpointMutation(childId, "answerAccessRequest");

  function buildButtonProps(
    isGranted: boolean,
  ): Pick<ActionButtonProps, "onPress" | "isBusy" | "disabled" | "style"> {
    return {
      disabled: isPending,
      isBusy: isPending && variables.body.isGranted === isGranted,
      style: styles.button,
      // `error` shows a failure.
      onPress: () =>
        void mutateAsync({ params: { id }, body: { isGranted } }).then(
          () => isGranted && onGranted(),
          () => {},
        ),
    };
  }

  return (
    <>
      <AppText variant="small" tone="neutral">
        {t("accessRequests.consequence")}
      </AppText>
      <ErrorNotice message={error?.message} />
      <Row wrap>
        <ActionButton
          {...buildButtonProps(true)}
          label={t("accessRequests.grant")}
          accessibilityLabel={t("accessRequests.grantLabel", { name })}
        />
        <ActionButton
          {...buildButtonProps(false)}
          label={t("accessRequests.decline")}
          accessibilityLabel={t("accessRequests.declineLabel", { name })}
          variant="tinted"
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
