import { useNavigationState } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { Page } from "../../components/Page";
import { QueryStatus } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { usePermission } from "../../hooks/useChildren";
import { useGoals } from "../../hooks/useGoals";
import type { ScreenProps } from "../../navigation/routes";
import { EditSessionForm } from "./EditSessionForm";
import { NewSessionForm } from "./NewSessionForm";

/** True if another Log Session screen is above this one in the stack, as after opening a reminder. */
function useIsSuperseded(routeKey: string): boolean {
  return useNavigationState(({ routes }) => {
    const formKeys = routes.filter(({ name }) => name === "LogSession").map(({ key }) => key);
    return formKeys.slice(0, -1).includes(routeKey);
  });
}

export function LogSessionScreen({ route }: ScreenProps<"LogSession">): ReactNode {
  const { childId, sessionId } = route.params;
  const canLog = usePermission("logSession");
  const goalsQuery = useGoals(childId);
  const isSuperseded = useIsSuperseded(route.key);
  const [discardCount, setDiscardCount] = useState(0);

  // Unmounting makes the form read the stored draft again, so two forms never hold copies of one draft.
  if (isSuperseded) return <Page />;

  if (!canLog) {
    return (
      <Page>
        <StatusMessage
          icon="eye-outline"
          tone="neutral"
          title="You have view-only access"
          message="Ask the circle's owner if you need to log sessions. Any draft of yours is kept in Unsent work."
        />
      </Page>
    );
  }

  if (!goalsQuery.data) {
    return (
      <Page>
        <QueryStatus query={goalsQuery} />
      </Page>
    );
  }

  const formKey = `${childId}/${sessionId}/${discardCount}`;
  const formProps = {
    goals: goalsQuery.data.goals,
    onDiscarded: (): void => setDiscardCount(discardCount + 1),
  };
  if (sessionId) return <EditSessionForm key={formKey} {...formProps} sessionId={sessionId} />;
  return <NewSessionForm key={formKey} {...formProps} preset={route.params} />;
}
