import { EMPTY_ABOUT_ME, type AlertField } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Column } from "../../components/Layout";
import { ModalSheet } from "../../components/ModalSheet";
import { Touchable } from "../../components/Touchable";
import { useIsStackedLayout } from "../../components/useIsStackedLayout";
import { useCurrentChild } from "../../hooks/useChildren";
import { useHome } from "../../hooks/useHome";
import { t } from "../../i18n";
import { RADII, SPACE, usePalette } from "../../theme";
import { joinLines, listAlerts, type AboutMeItem } from "./aboutMeText";
import { AlertList } from "./AlertList";
import { ContactList } from "./ContactList";

const MIN_TALL_HEIGHT = 500;

function formatAlert({ label, value }: AboutMeItem<AlertField>): string {
  return t("common.labeledValue", { label, value: joinLines(value) });
}

/** At most two paragraphs, which between them name every alert. */
function listStripTexts(alerts: AboutMeItem<AlertField>[]): string[] {
  const [first, ...others] = alerts;
  if (!first || others.length < 2) return alerts.map(formatAlert);
  return [formatAlert(first), others.map(({ label }) => label).join(" · ")];
}

/** The current child's safety alerts, if any. A tap shows them whole, without leaving the screen. */
export function SafetyAlerts({ isBanner }: { isBanner?: boolean }): ReactNode {
  const { id, firstName } = useCurrentChild();
  const backgroundColor = usePalette().tones.danger.tint;
  const { data: home, isPaused, isError } = useHome(id);
  const page = home?.aboutMe ?? EMPTY_ABOUT_ME;
  const isTextLarge = useIsStackedLayout();
  const { height, fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const alerts = listAlerts(page);
  // Showing nothing would read as "no alerts".
  if (isBanner && !home && (isPaused || isError))
    return (
      <AppText variant="small" tone="neutral" style={styles.banner}>
        {t("aboutMe.safety.unavailable")}
      </AppText>
    );
  if (alerts.length === 0) return null;

  const title = t("aboutMe.safety.title", { name: firstName });
  const texts = listStripTexts(alerts);
  // A banner does not scroll, and on a short screen the page's shortcuts must stay in view.
  const isCompact = isBanner || (isTextLarge && height < MIN_TALL_HEIGHT * fontScale);
  const lineCount = (isCompact ? 2 : 4) * (isTextLarge ? 2 : 1);
  return (
    <>
      <Touchable
        aria-label={[title, ...alerts.map(formatAlert)].join("\n")}
        onPress={() => setIsOpen(true)}
        style={[styles.strip, isBanner && styles.banner, { backgroundColor }]}
      >
        <Icon name="warning-outline" tone="danger" />
        <Column fill gap="none">
          {texts.map((text) => (
            <AppText key={text} variant="smallLabel" tone="danger" numberOfLines={lineCount / texts.length}>
              {text}
            </AppText>
          ))}
        </Column>
        {!isTextLarge && <Icon name="chevron-forward" tone="danger" size={18} />}
      </Touchable>
      {isOpen && (
        <ModalSheet title={title} onClose={() => setIsOpen(false)}>
          <AlertList page={page} />
          <ContactList contacts={page.contacts} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.control,
  },
  banner: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm, paddingVertical: SPACE.xs },
});
