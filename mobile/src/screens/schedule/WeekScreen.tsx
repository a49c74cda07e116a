import { canSetAppointment } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { OptionSheet } from "../../components/OptionSheet";
import { Page } from "../../components/Page";
import { useDevice } from "../../device/DeviceContext";
import { WeekAgenda } from "../../features/schedule/WeekAgenda";
import { getDistinctChildName } from "../../format/childNames";
import { getDeviceTimeZone } from "../../format/dates";
import { useChildren } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useRevisionPolling } from "../../hooks/useRevisionPolling";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";

export function WeekScreen({ navigation }: ScreenProps<"Week">): ReactNode {
  const children = useChildren().data?.children ?? [];
  const device = useDevice();
  const refreshData = useRefresh(null);
  useRevisionPolling(null);
  const [isChoosingChild, setIsChoosingChild] = useState(false);
  const { timeZone = getDeviceTimeZone(), weekStartDay = device.weekStartDay } = children[0] ?? {};
  const options = children
    .filter(({ membership }) => canSetAppointment(membership, membership.userId))
    .map(({ id, firstName }) => ({ value: id, label: getDistinctChildName(children, id) ?? firstName }));

  function openEditor(childId: string | undefined): void {
    if (childId) navigation.navigate("AppointmentEditor", { childId });
  }

  return (
    <Page
      title={t("schedule.week.title")}
      onRefresh={refreshData}
      addAction={
        options.length > 0 && {
          label: t("schedule.editor.addTitle"),
          onPress: () => (options.length > 1 ? setIsChoosingChild(true) : openEditor(options[0]?.value)),
        }
      }
    >
      <WeekAgenda filter={{}} timeZone={timeZone} weekStartDay={weekStartDay} />
      {isChoosingChild && (
        <OptionSheet<string | undefined>
          title={t("schedule.week.chooseChild")}
          options={options}
          value={undefined}
          onChange={openEditor}
          onClose={() => setIsChoosingChild(false)}
        />
      )}
    </Page>
  );
}
