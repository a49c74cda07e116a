import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { StatusStrip } from "../../components/StatusStrip";
import { useOfflineStore } from "../../hooks/useOfflineStore";
import { t } from "../../i18n";
import { useObservable } from "../../utils/useObservable";

/** Renders nothing until a newer server sends a live event that this version of the app cannot read. */
export function UnknownEventBanner(): ReactNode {
  if (!useObservable(useOfflineStore().hasUnknownEvent)) return null;
  return (
    <StatusStrip icon="arrow-up-circle-outline" message={t("unsent.banner.unknownEvent")}>
      <AppText variant="small" tone="neutral">
        {t("common.updateApp")}
      </AppText>
    </StatusStrip>
  );
}
