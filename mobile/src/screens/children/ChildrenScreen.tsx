import { matchesSearch } from "@inchstones/core";
import { useEffect, useState, type ReactNode } from "react";
import { usePendingLinks } from "../../auth/PendingLinkProvider";
import { ActionButton } from "../../components/ActionButton";
import { InputBox } from "../../components/form/LabeledInput";
import { ListPage } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { HeldMemberNotice } from "../../features/members/HoldNotices";
import { useChildren } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useWeekStartSync } from "../../hooks/useWeekStartSync";
import type { ScreenProps } from "../../navigation/routes";
import { ChildCard } from "./ChildCard";
import { DeletedChildrenSection } from "./DeletedChildren";

const MIN_CHILDREN_FOR_SEARCH = 6;

export function ChildrenScreen({ navigation }: ScreenProps<"Children">): ReactNode {
  const query = useChildren();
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
  const addChild = { label: "Add a child", onPress: (): void => navigation.navigate("AddChild") };
  const acceptInvite = { label: "Accept invite", onPress: (): void => navigation.navigate("AcceptInvite") };

  const emptyState = hasChildren ? (
    <StatusMessage
      icon="search"
      tone="neutral"
      title="No one matches"
      message="Try the child's first name or a parent's name."
    />
  ) : (
    <StatusMessage
      icon="people-outline"
      title="Add a child or accept an invite"
      message="Each child has a private circle where family and therapists share goals, sessions and progress."
    >
      <ActionButton {...addChild} icon="add" />
      <ActionButton {...acceptInvite} icon="mail-open-outline" variant="tinted" />
    </StatusMessage>
  );

  return (
    <ListPage
      title="Children"
      titleAction={hasChildren && <ActionButton {...acceptInvite} variant="tinted" />}
      addAction={hasChildren && addChild}
      onRefresh={refreshData}
      items={
        isSearchable
          ? children.filter((child) => matchesSearch(`${child.firstName} ${child.ownerName}`, searchText))
          : children
      }
      renderItem={(child) => (
        <ChildCard child={child} onPress={() => navigation.navigate("ChildHome", { childId: child.id })} />
      )}
      emptyContent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      closingContent={<DeletedChildrenSection />}
    >
      <HeldMemberNotice />
      {isSearchable && (
        <InputBox
          label="Search children"
          placeholder="Search by child or parent"
          icon="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </ListPage>
  );
}
