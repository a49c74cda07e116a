import { Fragment, useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { t } from "../../i18n";

interface ExpandableListProps<Item> {
  items: Item[];
  initialCount?: number;
  renderItem(item: Item): ReactNode;
}

const GROWTH_FACTOR = 4;

/** Renders the first few of what can be thousands of items. */
export function ExpandableList<Item>({
  items,
  initialCount = 3,
  renderItem,
}: ExpandableListProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {items.length > visibleCount && (
        <ActionButton
          label={t("common.showMore")}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount * GROWTH_FACTOR)}
        />
      )}
    </>
  );
}
