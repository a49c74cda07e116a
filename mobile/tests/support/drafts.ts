import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

export function waitForDraftCount(expectedCount: number) {
  return waitFor(async () => {
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => key.includes("/draft/"))).toHaveLength(expectedCount);
  });
}

export async function typeDraft(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForDraftCount(1);
}

export async function openUnsentWork() {
  fireEvent.press(await screen.findByText("Account"));
  fireEvent.press(await screen.findByText("Unsent work"));
}
