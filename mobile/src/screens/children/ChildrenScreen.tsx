import { matchesSearch } from "@inchstones/core";
import { useEffect, useState, type ReactNode } from "react";
import { usePendingLinks } from "../../auth/PendingLinkProvider";
import { ActionButton } from "../../components/ActionButton";
import { InputBox } from "../../components/form/LabeledInput";
import { ListPage } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { HeldMemberNotice } from "../../features/members/HoldNotices";
import { useUnreadCounts } from "../../hooks/useActivity";
import { useChildren } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useWeekStartSync } from "../../hooks/useWeekStartSync";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { ChildCard } from "./ChildCard";
import { DeletedChildrenSection } from "./DeletedChildren";

const MIN_CHILDREN_FOR_SEARCH = 6;

export function ChildrenScreen({ navigation }: ScreenProps<"Children">): ReactNode {
  const query = useChildren();
  const getUnreadCounts = useUnreadCounts();
  const refreshData = useRefresh(null);
  const { codes, clearCode } = usePendingLinks();
  const [searchText, setSearchText] = useState("");
  useWeekStartSync(query.data?.children);

  useEffect(() => {
    if (!codes.invite) return;
    navigation.navigate("ChildrenTab", { screen: "AcceptInvite", params: { code: codes.invite } });
    clearCode("invite");
  }, [codes.invite, navigation, clearCode]);

  const children = query.data?.children ?? [];
  const hasChildren = children.length > 0;
  const isSearchable = children.length >= MIN_CHILDREN_FOR_SEARCH;
  const addChild = { label: t("children.add.title"), onPress: (): void => navigation.navigate("AddChild") };
  const acceptInvite = {
    label: t("children.acceptInvite"),
    onPress: (): void => navigation.navigate("AcceptInvite"),
  };

  function openChild(childId: string): void {
    navigation.navigate("ChildHome", { childId });
    setSearchText("");
  }

  const emptyState = hasChildren ? (
    <StatusMessage
      icon="search"
      tone="neutral"
      title={t("children.search.emptyTitle")}
      message={t("children.search.emptyMessage")}
    />
  ) : (
    <StatusMessage
      icon="people-outline"
      title={t("children.empty.title")}
      message={t("children.empty.message")}
    >
      <ActionButton {...addChild} icon="add" />
      <ActionButton {...acceptInvite} icon="mail-open-outline" variant="tinted" />
    </StatusMessage>
  );

  return (
    <ListPage
      hasColumns
      title={t("children.title")}
      secondaryAction={hasChildren && acceptInvite}
      addAction={hasChildren && addChild}
      onRefresh={refreshData}
      items={
        isSearchable
          ? children.filter((child) => matchesSearch(`${child.firstName} ${child.ownerName}`, searchText))
          : children
      }
      renderItem={(child) => (
        <ChildCard
          child={child}
          unreadCount={getUnreadCounts(child).unreadCount}
          onPress={() => openChild(child.id)}
        />
      )}
      emptyContent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      closingContent={<DeletedChildrenSection />}
    >
      <HeldMemberNotice />
      {isSearchable && (
        <InputBox
          label={t("children.search.label")}
          placeholder={t("children.search.placeholder")}
          icon="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </ListPage>
  );
}
