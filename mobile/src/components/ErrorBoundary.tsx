import { Component, type ReactElement, type ReactNode } from "react";
import { t } from "../i18n";
import { ActionButton } from "./ActionButton";
import { Page } from "./Page";
import { StatusMessage } from "./StatusMessage";

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a render error, which would otherwise close the app. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Page>
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title={t("common.crash.title")}
          message={t("common.crash.message")}
        >
          <ActionButton
            label={t("common.tryAgain")}
            icon="refresh"
            onPress={() => this.setState({ hasError: false })}
          />
        </StatusMessage>
      </Page>
    );
  }
}

/** A navigator's `screenLayout`. Back and the tabs keep working when one screen fails. */
export function renderInErrorBoundary({ children }: ErrorBoundaryProps): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
