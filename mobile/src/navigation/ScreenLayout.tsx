import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorBoundary } from "../components/ErrorBoundary";
import { PageRouteContext } from "../components/PageHeader";
import { isFormRoute } from "./formRoutes";

interface ScreenLayoutProps {
  subjectName?: string;
  children: ReactNode;
}

/** Wraps each screen, so that a render error or a change of language leaves the navigation state intact. */
export function ScreenLayout({ subjectName, children }: ScreenLayoutProps): ReactNode {
  const { language } = useTranslation().i18n;
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = useNavigationState(({ type, routes }) => type === "stack" && routes[0]?.key !== route.key);
  const goBack = isPushed ? navigation.goBack : undefined;

  return (
    <PageRouteContext value={{ subjectName, goBack, hasTabBar: !isFormRoute(route.name) }}>
      <ErrorBoundary key={language}>{children}</ErrorBoundary>
    </PageRouteContext>
  );
}

/** A navigator's `screenLayout`. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
