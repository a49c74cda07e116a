import { chunk } from "es-toolkit";
import { memo, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, RefreshControl, StyleSheet, type FlatListProps, type ScrollViewProps } from "react-native";
import { SPACE } from "../theme";
import { AppText } from "./AppText";
import { FormScrollView } from "./FormScrollView";
import { Grid, useIsWideLayout } from "./Grid";
import { Column } from "./Layout";
import { NextPageButton } from "./NextPageButton";
import { getPageWidthStyle, PageFrame, type PageFrameProps } from "./PageFrame";

const MAX_HEADER_TITLE_LENGTH = 44;
/** The default of 21 mounts so many rows that the next screen is slow to open. */
const MOUNTED_SCREEN_COUNT = 5;

interface PageProps extends PageFrameProps {
  /** A sentence at the start of the content. */
  subtitle?: string;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

/** Moves a title that is too long for the fixed header to an `intro` that scrolls with the content. */
function getPageLayout({ subtitle, ...props }: PageProps): { frameProps: PageFrameProps; intro: ReactNode } {
  const { title = "" } = props;
  const isTitleMoved = title.length > MAX_HEADER_TITLE_LENGTH;
  return {
    frameProps: isTitleMoved ? { ...props, title: undefined } : props,
    intro: (isTitleMoved || Boolean(subtitle)) && (
      <Column gap="xs">
        {isTitleMoved && (
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        )}
        {subtitle ? <AppText tone="neutral">{subtitle}</AppText> : null}
      </Column>
    ),
  };
}

function useScrollProps({ onRefresh, hasColumns }: PageProps): ScrollViewProps {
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
    contentContainerStyle: [styles.content, getPageWidthStyle(hasColumns)],
    refreshControl: onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />,
  };
}

/** A scrolling screen. */
export function Page(props: PageProps): ReactNode {
  const { frameProps, intro } = getPageLayout(props);
  return (
    <FormScrollView
      {...useScrollProps(props)}
      renderFrame={(scrollView) => <PageFrame {...frameProps}>{scrollView}</PageFrame>}
    >
      {intro}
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
  /** Keeps one column on a page that `hasColumns` widens, for a table. */
  hasFullWidthItems?: boolean;
  /** For items that are expensive to render. */
  virtualization?: Pick<FlatListProps<Item[]>, "initialNumToRender" | "maxToRenderPerBatch" | "windowSize">;
}

type ListItemProps<Item> = Pick<ListPageProps<Item>, "renderItem"> & { item: Item };

function ListItem<Item>({ item, renderItem }: ListItemProps<Item>): ReactNode {
  return renderItem(item);
}

/** FlatList would otherwise render every mounted item again with each batch that it adds. */
const MemoizedListItem = memo(ListItem) as typeof ListItem;

/** A screen with a virtualised list. `children` appear above the items. */
export function ListPage<Item extends { id: string | number }>(props: ListPageProps<Item>): ReactNode {
  const { items, renderItem, emptyContent, pager, children } = props;
  const { frameProps, intro } = getPageLayout(props);
  const scrollProps = useScrollProps(props);
  const columnCount = useIsWideLayout() && props.hasColumns && !props.hasFullWidthItems ? 2 : 1;
  // A change of FlatList's `numColumns` needs a remount, which would close a sheet that `children` have open.
  const rows = useMemo(() => chunk(items, columnCount), [items, columnCount]);

  function loadNextPage(): void {
    if (pager?.hasNextPage && !pager.isFetching && !pager.isFetchNextPageError) pager.fetchNextPage();
  }

  return (
    <PageFrame {...frameProps}>
      <FlatList
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.listContent]}
        data={rows}
        keyExtractor={([firstItem]) => String(firstItem!.id)}
        renderItem={({ item: row }) => {
          const cells = row.map((item) => (
            <MemoizedListItem key={item.id} item={item} renderItem={renderItem} />
          ));
          return columnCount === 1 ? cells[0]! : <Grid>{cells}</Grid>;
        }}
        initialNumToRender={8}
        windowSize={MOUNTED_SCREEN_COUNT}
        {...props.virtualization}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <>
            {intro}
            {children}
          </>
        }
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={emptyContent}
        ListFooterComponent={pager?.hasNextPage ? <NextPageButton pager={pager} /> : props.closingContent}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.xl, gap: SPACE.lg },
  listContent: { paddingTop: 0, gap: SPACE.md },
  listHeader: { gap: SPACE.md },
});
