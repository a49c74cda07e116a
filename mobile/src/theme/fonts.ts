import { AtkinsonHyperlegibleNext_400Regular } from "@expo-google-fonts/atkinson-hyperlegible-next/400Regular";
import { AtkinsonHyperlegibleNext_600SemiBold } from "@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold";
import { AtkinsonHyperlegibleNext_700Bold } from "@expo-google-fonts/atkinson-hyperlegible-next/700Bold";
import { FONT_FAMILIES } from "./tokens";

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: AtkinsonHyperlegibleNext_400Regular,
  [FONT_FAMILIES.semiBold]: AtkinsonHyperlegibleNext_600SemiBold,
  [FONT_FAMILIES.bold]: AtkinsonHyperlegibleNext_700Bold,
};
