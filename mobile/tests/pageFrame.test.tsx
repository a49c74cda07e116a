import { render, screen, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Page } from "../src/components/Page";
import { PageRouteContext } from "../src/components/PageHeader";

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function renderPage(title: string, route = {}) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <PageRouteContext value={{ subjectName: "Robin", ...route }}>
        <Page title={title} />
      </PageRouteContext>
    </SafeAreaInsetsContext>,
  );
}

test.each([
  ["Goals", ["Goals", "Robin"]],
  ["Robin", ["Robin"]],
])("a page titled %s names its child once", (title, expected) => {
  renderPage(title);

  expect(screen.getAllByRole("heading").map(({ props }) => props.children)).toEqual(expected);
});

test("a title that is too long for the header scrolls with the content", () => {
  const title = "Asks a familiar adult for help with a two-word phrase at snack time";
  renderPage(title);

  expect(within(screen.UNSAFE_getByType(ScrollView)).getByRole("heading")).toHaveTextContent(title);
});

test.each([
  [false, true],
  [true, false],
])("with hasTabBar %s, padding for the home indicator is %s", (hasTabBar, expected) => {
  renderPage("Goals", { hasTabBar });

  expect(JSON.stringify(screen.toJSON()).includes(`"paddingBottom":${INSETS.bottom}`)).toBe(expected);
});
