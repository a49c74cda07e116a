import type { ReactNode } from "react";
import { AppText } from "../AppText";
import { Column } from "../Layout";
import type { ChartData } from "./chartAxes";
import { describeChangeCaveat, listChangeCaptions } from "./chartChanges";

export function ChangeCaptions({ data }: { data: ChartData }): ReactNode {
  const caveat = describeChangeCaveat(data);
  return (
    <>
      {listChangeCaptions(data).map(({ heading, text }) => (
        <Column key={heading} accessible gap="none">
          <AppText variant="smallLabel">{heading}</AppText>
          {text ? <AppText variant="small">{text}</AppText> : null}
        </Column>
      ))}
      {caveat ? (
        <AppText variant="small" tone="neutral">
          {caveat}
        </AppText>
      ) : null}
    </>
  );
}
