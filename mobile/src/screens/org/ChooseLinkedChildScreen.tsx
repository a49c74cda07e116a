import { matchesSearch } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { InitialsAvatar } from "../../components/InitialsAvatar";
import { ItemRow } from "../../components/ItemRow";
import { ListPage } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { describeFamily } from "../../format/childNames";
import { useCaseload, useCurrentOrg } from "../../hooks/useOrgs";
import { t } from "../../i18n";
import type { OrgScreenProps } from "../../navigation/orgRoutes";
import { NameSearch, NoMatchesMessage } from "./NameSearch";
import { NoChildrenMessage } from "./NoChildrenMessage";

export function ChooseLinkedChildScreen({
  navigation,
  route,
}: OrgScreenProps<"ChooseLinkedChild">): ReactNode {
  const { next, ...nextParams } = route.params;
  const caseload = useCaseload(useCurrentOrg().id);
  const [searchText, setSearchText] = useState("");
  const children = caseload.data?.children ?? [];
  return (
    <ListPage
      title={t("schedule.week.chooseChild")}
      hasColumns
      items={children.filter(({ firstName, ownerName }) =>
        matchesSearch(`${firstName} ${ownerName}`, searchText),
      )}
      renderItem={({ id, firstName, ownerName }) => (
        <RowGroup>
          <ItemRow
            leading={<InitialsAvatar name={firstName} id={id} />}
            title={firstName}
            subtitle={describeFamily(ownerName)}
            onPress={() => navigation.replace(next, { childId: id, ...nextParams })}
          />
        </RowGroup>
      )}
      emptyContent={
        <QueryContent query={caseload}>
          {() =>
            children.length > 0 ? (
              <NoMatchesMessage />
            ) : (
              <NoChildrenMessage onShowCode={() => navigation.navigate("LinkCode")} />
            )
          }
        </QueryContent>
      }
    >
      <NameSearch itemCount={children.length} value={searchText} onChange={setSearchText} />
    </ListPage>
  );
}
