import { createContext, useRef, useState, type ReactNode, type Ref } from "react";
import { View, type ScrollView } from "react-native";
import { useReducedMotion } from "../../components/useReducedMotion";
import { useRequiredContext } from "../../useRequiredContext";

type AnchorsByField = Map<string, View | null>;

export const FieldAnchorsContext = createContext<AnchorsByField | null>(null);

/** Marks the position that `scrollToField(field)` scrolls to. */
export function FieldAnchor({ field, children }: { field: string; children: ReactNode }): ReactNode {
  const anchors = useRequiredContext(FieldAnchorsContext, "FieldAnchorsContext");
  return (
    <View collapsable={false} ref={(view) => void anchors.set(field, view)}>
      {children}
    </View>
  );
}

interface FieldScroll {
  anchors: AnchorsByField;
  scrollRef: Ref<ScrollView>;
  /** For a view near the top of the scrolled content that contains every anchor. */
  contentRef: Ref<View>;
  scrollToField(field: string): void;
}

export function useFieldScroll(): FieldScroll {
  const [anchors] = useState<AnchorsByField>(() => new Map());
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const animated = !useReducedMotion();

  function scrollToField(field: string): void {
    if (!contentRef.current) return;
    anchors
      .get(field)
      ?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y, animated }));
  }

  return { anchors, scrollRef, contentRef, scrollToField };
}
