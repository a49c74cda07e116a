import { memo, useDeferredValue, useState, type ReactElement, type ReactNode, type Ref } from "react";
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  type FlatListProps,
  type ScrollView,
  type ScrollViewProps,
} from "react-native";
import { SIZES, SPACE } from "../theme";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { FormScrollView } from "./FormScrollView";
import { Column, Row } from "./Layout";
import { PageFrame, type PageFrameProps } from "./PageFrame";
import { useIsStackedLayout } from "./useIsStackedLayout";

const MAX_LARGE_TITLE_LENGTH = 36;
/** The default of 21 mounts so many rows that the next screen is slow to open. */
const MOUNTED_SCREEN_COUNT = 5;

interface PageProps extends PageFrameProps {
  title?: string;
  /** An avatar or icon before the title. */
  titleIcon?: ReactNode;
  subtitle?: string;
  /** A control at the end of the title row. */
  titleAction?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

function PageTitle({ title, titleIcon, subtitle, titleAction }: PageProps): ReactNode {
  const isStacked = useIsStackedLayout();
  if (!title) return null;
  return (
    <Row gap="md">
      {titleIcon}
      <Column fill gap="xs">
        <AppText role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "title"}>
          {title}
        </AppText>
        {subtitle ? <AppText tone="neutral">{subtitle}</AppText> : null}
        {isStacked && titleAction ? <Row>{titleAction}</Row> : null}
      </Column>
      {!isStacked && titleAction}
    </Row>
  );
}

function useScrollProps({ onRefresh, addAction }: PageProps): ScrollViewProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return {
    // A hardware keyboard can then scroll a page that has no control.
    focusable: true,
    keyboardShouldPersistTaps: "handled",
    keyboardDismissMode: "interactive",
    contentContainerStyle: [styles.content, addAction && styles.addButtonClearance],
    refreshControl: onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />,
  };
}

/** A scrolling screen with a large title. */
export function Page(props: PageProps & { scrollRef?: Ref<ScrollView> }): ReactNode {
  return (
    <FormScrollView
      ref={props.scrollRef}
      {...useScrollProps(props)}
      renderFrame={(scrollView) => <PageFrame {...props}>{scrollView}</PageFrame>}
    >
      <PageTitle {...props} />
      {props.children}
    </FormScrollView>
  );
}

/** The part of an infinite query's result that loads further pages. */
export interface Pager {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

interface ListPageProps<Item> extends PageProps {
  items: Item[];
  renderItem(item: Item): ReactElement;
  /** Shown while `items` is empty: an empty state or a QueryStatus. */
  emptyContent: ReactElement;
  /** Shown after the last item. */
  closingContent?: ReactElement;
  pager?: Pager;
  /** For `children` that fill the viewport: the page opens without the list, which follows in a background render. */
  isListDeferred?: boolean;
  /** For items that are expensive to render. */
  virtualization?: Pick<FlatListProps<Item>, "initialNumToRender" | "maxToRenderPerBatch" | "windowSize">;
}

type ListItemProps<Item> = Pick<ListPageProps<Item>, "renderItem"> & { item: Item };

function ListItem<Item>({ item, renderItem }: ListItemProps<Item>): ReactNode {
  return renderItem(item);
}

/** FlatList would otherwise render every mounted item again with each batch that it adds. */
const MemoizedListItem = memo(ListItem) as typeof ListItem;

/** A virtualised list with a large title. `children` appear between the title and the items. */
export function ListPage<Item extends { id: string | number }>(props: ListPageProps<Item>): ReactNode {
  const { items, renderItem, emptyContent, isListDeferred, children } = props;
  const showsList = useDeferredValue(true, isListDeferred ? false : undefined);
  const pager = showsList ? props.pager : undefined;

  function loadNextPage(): void {
    if (pager?.hasNextPage && !pager.isFetching && !pager.isFetchNextPageError) pager.fetchNextPage();
  }

  return (
    <PageFrame {...props}>
      <FlatList
        {...useScrollProps(props)}
        data={showsList ? items : []}
        keyExtractor={(item) => String(item.id)}
        renderItem={({ item }) => <MemoizedListItem item={item} renderItem={renderItem} />}
        initialNumToRender={8}
        windowSize={MOUNTED_SCREEN_COUNT}
        {...props.virtualization}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <Column gap="lg">
            <PageTitle {...props} />
            {children}
          </Column>
        }
        ListEmptyComponent={showsList ? emptyContent : null}
        ListFooterComponent={
          pager?.hasNextPage ? (
            <ActionButton
              label="Show more"
              variant="tinted"
              isBusy={pager.isFetching}
              onPress={pager.fetchNextPage}
            />
          ) : (
            props.closingContent
          )
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
    padding: SPACE.lg,
    paddingBottom: SPACE.xxl,
    gap: SPACE.lg,
  },
  addButtonClearance: { paddingBottom: SIZES.largeControl + SPACE.xxl },
});
