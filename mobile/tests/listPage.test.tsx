import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Dimensions, Text, TextInput } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { ListPage } from "../src/components/Page";

function setWindowWidth(width: number) {
  act(() => Dimensions.set({ window: { width, height: 900, scale: 2, fontScale: 1 } }));
}

function SearchField() {
  const [text, setText] = useState("");
  return <TextInput aria-label="Search" value={text} onChangeText={setText} />;
}

test("the content above a list keeps its state when the number of columns changes", () => {
  setWindowWidth(600);
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <ListPage
        hasColumns
        items={[{ id: "first" }, { id: "second" }]}
        renderItem={({ id }) => <Text>{id}</Text>}
        emptyContent={<Text>Empty</Text>}
      >
        <SearchField />
      </ListPage>
    </SafeAreaInsetsContext>,
  );
  fireEvent.changeText(screen.getByLabelText("Search"), "Robin");

  setWindowWidth(960);

  expect(screen.getByLabelText("Search")).toHaveDisplayValue("Robin");
});
