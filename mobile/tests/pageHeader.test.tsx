import "./support/nativeModules";
import { render, screen, within } from "@testing-library/react-native";
import { Dimensions, ScrollView } from "react-native";
import { ActionButton } from "../src/components/ActionButton";
import { AppText } from "../src/components/AppText";
import { Page } from "../src/components/Page";
import { MAX_BAR_FONT_SCALE } from "../src/theme";

jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

beforeEach(() => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 2 } });
  render(
    <Page title="Maya" titleAction={<ActionButton label="More" onPress={jest.fn()} />}>
      <AppText>Content</AppText>
    </Page>,
  );
});

test("with large text, the header's action does not scroll with the content", () => {
  expect(within(screen.UNSAFE_getByType(ScrollView)).queryByText("More")).toBeNull();
});

test("the text size is limited in the header but not in the content", () => {
  const limits = ["Maya", "More", "Content"].map(
    (text) => screen.getByText(text).props.maxFontSizeMultiplier,
  );

  expect(limits).toEqual([MAX_BAR_FONT_SCALE, MAX_BAR_FONT_SCALE, undefined]);
});
