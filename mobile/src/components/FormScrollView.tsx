import {
  createContext,
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from "react";
import { Keyboard, ScrollView, type ScrollViewProps, type View } from "react-native";
import { SPACE } from "../theme";
import { useReducedMotion } from "./useReducedMotion";

/** Leaves the hint or error under an input visible. */
const BOTTOM_MARGIN = SPACE.xxl;
const ERROR_MARGIN = SPACE.lg;
/** A failed submission adds a notice to the footer, and the smaller viewport is reported only later. */
const FOOTER_NOTICE_HEIGHT = 96;

type MeasurableView = Pick<View, "measureLayout">;

/** React Native's type declarations omit this method of ScrollView. */
type ScrollViewWithContent = ScrollView & { getInnerViewRef(): View | null };

interface FormScroller {
  scrollIntoView(view: View): void;
  /** Returns a function that unregisters `view`. */
  registerErrorView(view: MeasurableView): () => void;
  scrollToFirstError(): Promise<void>;
}

const FormScrollerContext = createContext<FormScroller | null>(null);

/**
 * Keeps an input above the keyboard while `isFocused`, also as it grows. Spread the result on the input's box.
 * iOS does not scroll to the focused input when KeyboardAvoidingView shrinks its scroll view.
 */
export function useScrollIntoView(isFocused: boolean): { ref: RefObject<View | null>; onLayout(): void } {
  const scrollIntoView = use(FormScrollerContext)?.scrollIntoView;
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

/** Marks a view as a place to scroll to while `hasError`. Pass the result as its `ref`. */
export function useErrorAnchor(hasError: boolean): RefObject<View | null> {
  const scroller = use(FormScrollerContext);
  const ref = useRef<View>(null);
  useLayoutEffect(
    () => (hasError && ref.current ? scroller?.registerErrorView(ref.current) : undefined),
    [hasError, scroller],
  );
  return ref;
}

/** Returns a function that scrolls the enclosing form to its first error. It is undefined outside a form. */
export function useScrollToFirstError(): FormScroller["scrollToFirstError"] | undefined {
  return use(FormScrollerContext)?.scrollToFirstError;
}

function measureBounds(view: MeasurableView, content: View): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view.measureLayout(content, (_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

interface FormScrollViewProps extends Omit<ScrollViewProps, "onLayout" | "onScroll"> {
  ref?: Ref<ScrollView>;
  /** Wraps the scroll view in the parts of the form that do not scroll, such as a docked SubmitButton. */
  renderFrame?(scrollView: ReactNode): ReactNode;
}

/** A ScrollView for content that can include form fields. */
export function FormScrollView({ ref, renderFrame, ...props }: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollViewWithContent>(null);
  const viewport = useRef({ offsetY: 0, height: 0 });
  const errorViews = useRef(new Set<MeasurableView>());
  const animated = !useReducedMotion();
  useImperativeHandle(ref, () => scrollRef.current!, []);

  const scroller = useMemo<FormScroller>(
    () => ({
      scrollIntoView(view) {
        const nativeScrollView = scrollRef.current?.getNativeScrollRef();
        if (!nativeScrollView) return;
        // `measureLayout` ignores the scroll offset, so `top` is relative to the content.
        view.measureLayout(nativeScrollView, (_left, top, _width, height) => {
          const minOffsetY = top + height + BOTTOM_MARGIN - viewport.current.height;
          if (viewport.current.offsetY < minOffsetY) scrollRef.current?.scrollTo({ y: minOffsetY });
        });
      },

      registerErrorView(view) {
        errorViews.current.add(view);
        return () => void errorViews.current.delete(view);
      },

      async scrollToFirstError() {
        const content = scrollRef.current?.getInnerViewRef();
        if (!content || viewport.current.height === 0) return;
        const bounds = await Promise.all([...errorViews.current].map((view) => measureBounds(view, content)));
        const [first] = bounds.sort((a, b) => a.top - b.top);
        const { offsetY } = viewport.current;
        const height = viewport.current.height - FOOTER_NOTICE_HEIGHT;
        if (!first || (first.top >= offsetY && first.bottom <= offsetY + height)) return;
        // In a field that is taller than the viewport, the message at its end matters more than its label.
        const y = Math.max(0, first.top - ERROR_MARGIN, first.bottom + ERROR_MARGIN - height);
        scrollRef.current?.scrollTo({ y, animated });
      },
    }),
    [animated],
  );

  function setViewportHeight(height: number): void {
    const isFirstLayout = viewport.current.height === 0;
    viewport.current.height = height;
    // A failed submission can mount another step of the form, which already has its errors.
    if (isFirstLayout) void scroller.scrollToFirstError();
  }

  const scrollView = (
    <ScrollView
      {...props}
      ref={scrollRef}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.offsetY = nativeEvent.contentOffset.y)}
      // Unthrottled, because a stale `offsetY` would count a hidden error as visible.
      scrollEventThrottle={1}
    />
  );
  return (
    <FormScrollerContext value={scroller}>{renderFrame?.(scrollView) ?? scrollView}</FormScrollerContext>
  );
}
