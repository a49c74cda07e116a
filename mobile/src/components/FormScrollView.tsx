import {
  createContext,
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from "react";
import { Keyboard, ScrollView, type ScrollViewProps, type View } from "react-native";
import { SPACE } from "../theme";

/** Leaves the hint or error under an input visible. */
const BOTTOM_MARGIN = SPACE.xxl;

const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

/**
 * Keeps an input above the keyboard while `isFocused`, also as it grows. Spread the result on the input's box.
 * iOS does not scroll to the focused input when KeyboardAvoidingView shrinks its scroll view.
 */
export function useScrollIntoView(isFocused: boolean): { ref: RefObject<View | null>; onLayout(): void } {
  const scrollIntoView = use(ScrollIntoViewContext);
  const ref = useRef<View>(null);

  const scrollToInput = useCallback(() => {
    if (isFocused && ref.current && Keyboard.isVisible()) scrollIntoView?.(ref.current);
  }, [isFocused, scrollIntoView]);

  useEffect(() => {
    if (!isFocused) return;
    scrollToInput();
    const subscription = Keyboard.addListener("keyboardDidShow", scrollToInput);
    return () => subscription.remove();
  }, [isFocused, scrollToInput]);

  return { ref, onLayout: scrollToInput };
}

/** A ScrollView for content that can include text inputs. */
export function FormScrollView({
  ref,
  ...props
}: Omit<ScrollViewProps, "onLayout" | "onScroll"> & { ref?: Ref<ScrollView> }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const viewport = useRef({ offsetY: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current!, []);

  const scrollIntoView = useCallback((view: View) => {
    const nativeScrollView = scrollRef.current?.getNativeScrollRef();
    if (!nativeScrollView) return;
    // `measureLayout` ignores the scroll offset, so `top` is relative to the content.
    view.measureLayout(nativeScrollView, (_left, top, _width, height) => {
      const minOffsetY = top + height + BOTTOM_MARGIN - viewport.current.height;
      if (viewport.current.offsetY < minOffsetY) scrollRef.current?.scrollTo({ y: minOffsetY });
    });
  }, []);

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScrollView
        {...props}
        ref={scrollRef}
        onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => (viewport.current.offsetY = nativeEvent.contentOffset.y)}
        scrollEventThrottle={100}
      />
    </ScrollIntoViewContext>
  );
}
