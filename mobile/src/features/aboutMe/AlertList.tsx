import type { AboutMeFields } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { usePalette } from "../../theme";
import { listAlerts } from "./aboutMeText";

export function AlertList({ page }: { page: AboutMeFields }): ReactNode {
  const { tint } = usePalette().tones.danger;
  return (
    <Panel style={{ backgroundColor: tint, borderColor: tint }}>
      {listAlerts(page).map(({ field, label, value }) => (
        <Column key={field} accessible gap="none">
          <Row>
            <Icon name="warning-outline" tone="danger" size={18} />
            <AppText variant="label" tone="danger">
              {label}
            </AppText>
          </Row>
          <AppText>{value}</AppText>
        </Column>
      ))}
    </Panel>
  );
}
