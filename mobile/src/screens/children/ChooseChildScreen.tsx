import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ListPage } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { useChildren } from "../../hooks/useChildren";
import type { ScreenProps } from "../../navigation/routes";
import { filterLoggableChildren } from "../../notifications/useReminderTaps";
import { ChildCard } from "./ChildCard";

/** Where a tapped reminder leads when the user can log sessions for several children, or for none. */
export function ChooseChildScreen({ navigation }: ScreenProps<"ChooseChild">): ReactNode {
  const query = useChildren();
  return (
    <ListPage
      title="Who was the session with?"
      items={filterLoggableChildren(query.data?.children)}
      renderItem={(child) => (
        <ChildCard child={child} onPress={() => navigation.replace("LogSession", { childId: child.id })} />
      )}
      emptyContent={
        <QueryContent query={query}>
          {() => (
            <StatusMessage
              icon="people-outline"
              title="No one to log for yet"
              message="You can log sessions once you add a child, or a circle's owner gives you access."
            >
              <ActionButton label="Go to Children" onPress={() => navigation.popToTop()} />
            </StatusMessage>
          )}
        </QueryContent>
      }
    />
  );
}
