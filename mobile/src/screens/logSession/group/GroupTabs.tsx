import type { Child } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Layout";
import { Touchable } from "../../../components/Touchable";
import type { SessionDraft } from "../../../features/sessionDraft/draftSchema";
import { isStopwatchRunning } from "../../../features/sessionDraft/stopwatch";
import { t } from "../../../i18n";
import { RADII, SIZES, SPACE, usePalette } from "../../../theme";

/** The tabs do not scroll, so larger text would crowd out the goals. */
const MAX_FONT_SCALE = 1.4;
const MAX_TABS_IN_ONE_ROW = 4;
const MARK_ICONS = { timing: "stopwatch-outline", rated: "checkmark-circle" } as const;

export interface GroupChild {
  child: Child;
  /** Tells namesakes apart. */
  name: string;
  draft: SessionDraft;
}

interface GroupTabsProps {
  members: GroupChild[];
  selected: GroupChild;
  /** Ticks the children whose session has its rating. */
  marksRated: boolean;
  onSelect(childId: string): void;
}

function findMark({ entries, rating }: SessionDraft, marksRated: boolean): keyof typeof MARK_ICONS | null {
  if (entries.some(isStopwatchRunning)) return "timing";
  return marksRated && rating !== null ? "rated" : null;
}

/** Wraps instead of scrolling, so that every child is one tap away. */
export function GroupTabs({ members, selected, marksRated, onSelect }: GroupTabsProps): ReactNode {
  const palette = usePalette();
  const { solid } = palette.tones.accent;
  const minWidth = members.length > MAX_TABS_IN_ONE_ROW ? "30%" : "20%";

  return (
    <Row wrap gap="xs" role="tablist" style={styles.tabs}>
      {members.map(({ child, name, draft }) => {
        const isSelected = child === selected.child;
        const mark = findMark(draft, marksRated);
        const color = isSelected ? palette.onSolid : palette.text;
        return (
          <Touchable
            key={child.id}
            role="tab"
            aria-selected={isSelected}
            aria-label={mark ? t(`logSession.group.${mark}`, { name }) : name}
            onPress={() => onSelect(child.id)}
            style={[
              styles.tab,
              {
                minWidth,
                backgroundColor: isSelected ? solid : palette.card,
                borderColor: isSelected ? solid : palette.hairline,
              },
            ]}
          >
            {mark && <Icon name={MARK_ICONS[mark]} color={color} size={16} />}
            <AppText
              variant="label"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[styles.name, { color }]}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { alignItems: "stretch" },
  tab: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: SIZES.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  name: { flexShrink: 1, textAlign: "center" },
});
