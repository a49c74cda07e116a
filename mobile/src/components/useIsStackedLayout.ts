import { useWindowDimensions } from "react-native";

const MIN_ROW_WIDTH = 300;

/** True if the system text size leaves too little width for text and a control to share a row. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_ROW_WIDTH * fontScale;
}
