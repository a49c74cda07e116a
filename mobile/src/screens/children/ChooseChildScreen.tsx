import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ListPage } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { filterLoggableChildren, useChildren } from "../../hooks/useChildren";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { ChildCard } from "./ChildCard";

/** Where a tapped reminder leads when the user can log sessions for several children, or for none. */
export function ChooseChildScreen({ navigation }: ScreenProps<"ChooseChild">): ReactNode {
  const query = useChildren();
  return (
    <ListPage
      title={t("children.choose.title")}
      items={filterLoggableChildren(query.data?.children)}
      renderItem={(child) => (
        <ChildCard child={child} onPress={() => navigation.replace("LogSession", { childId: child.id })} />
      )}
      emptyContent={
        <QueryContent query={query}>
          {() => (
            <StatusMessage
              icon="people-outline"
              title={t("children.choose.emptyTitle")}
              message={t("children.choose.emptyMessage")}
            >
              <ActionButton label={t("children.choose.goToChildren")} onPress={() => navigation.popToTop()} />
            </StatusMessage>
          )}
        </QueryContent>
      }
    />
  );
}
