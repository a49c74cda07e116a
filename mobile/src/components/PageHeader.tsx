import { createContext, use, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "../i18n";
import { SIZES, SPACE } from "../theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

const MAX_SHORT_TITLE_LENGTH = 20;

interface PageRoute {
  /** The name of the child or organisation that the screen is about. */
  subjectName?: string;
  /** Undefined on the first screen of a stack. */
  goBack?(): void;
  hasTabBar?: boolean;
}

/** What a page needs to know from its navigator. */
export const PageRouteContext = createContext<PageRoute>({});

export interface PageHeaderProps {
  title?: string;
  /** One short line under the title, in place of the route's `subjectName`. */
  caption?: string;
  /** An avatar or icon before the title. */
  titleIcon?: ReactNode;
  /** A control at the end of the header. */
  titleAction?: ReactNode;
}

export function PageHeader({ title, caption, titleIcon, titleAction }: PageHeaderProps): ReactNode {
  const { subjectName, goBack } = use(PageRouteContext);
  const heading = title ?? subjectName;
  const secondLine = caption ?? (heading === subjectName ? undefined : subjectName);
  const shortTitleVariant = goBack ? "heading" : "title";
  const isCrowded = useIsNarrowLayout() && Boolean(goBack && titleAction);
  if (!heading && !goBack) return null;

  return (
    <Row gap="none" style={[styles.header, goBack ? styles.innerHeader : styles.rootHeader]}>
      {goBack && <IconButton label={t("navigation.goBack")} icon="chevron-back" onPress={goBack} />}
      <Row fill gap="md">
        {titleIcon}
        <Column fill gap="none">
          {heading ? (
            <AppText
              role="heading"
              variant={
                isCrowded || heading.length > MAX_SHORT_TITLE_LENGTH ? "subheading" : shortTitleVariant
              }
              numberOfLines={3}
            >
              {heading}
            </AppText>
          ) : null}
          {secondLine ? (
            <AppText
              role={caption ? undefined : "heading"}
              variant="small"
              tone="neutral"
              numberOfLines={caption ? 2 : 1}
            >
              {secondLine}
            </AppText>
          ) : null}
        </Column>
        {titleAction}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.largeControl, paddingVertical: SPACE.sm, paddingRight: SPACE.lg },
  rootHeader: { paddingLeft: SPACE.lg, paddingTop: SPACE.lg },
  innerHeader: { paddingLeft: SPACE.xs },
});
