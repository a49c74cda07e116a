import type { Language } from "@inchstones/core";
import type { ReactNode } from "react";
import { runInLanguage } from "../../i18n";
import { AppText } from "../AppText";
import { Column } from "../Layout";
import type { ChartData } from "./chartAxes";
import { describeChangeCaveat, listChangeCaptions } from "./chartChanges";

export function ChangeCaptions({ data, language }: { data: ChartData; language: Language }): ReactNode {
  const captions = runInLanguage(language, () => listChangeCaptions(data));
  const caveat = runInLanguage(language, () => describeChangeCaveat(data));
  return (
    <>
      {captions.map(({ heading, text }) => (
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
