import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getInitials } from "../format/names";
import { RADII, usePalette, type ToneName } from "../theme";
import { AppText } from "./AppText";

const AVATAR_TONES: ToneName[] = ["blue", "violet", "teal", "pink", "olive", "orange"];

interface InitialsAvatarProps {
  name: string;
  /** The record's UUID. It selects the hue, so that namesakes usually differ. */
  id: string | null;
  size?: number;
}

export function InitialsAvatar({ name, id, size = 44 }: InitialsAvatarProps): ReactNode {
  const palette = usePalette();
  const tone = (id && AVATAR_TONES[parseInt(id.slice(0, 8), 16) % AVATAR_TONES.length]) || "neutral";
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: palette.tones[tone].tint }]}
    >
      <AppText
        variant="heading"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADII.pill, alignItems: "center", justifyContent: "center" },
});
