import { QueryClient } from "@tanstack/react-query";
import { buildQueryKey } from "../../mobile/src/api/queries";
import { buildLaunchState } from "../../mobile/src/navigation/launchState";

test.each([
  ["admin", 0, "OrgTab"],
  ["admin", 1, "ChildrenTab"],
  ["admin", 2, undefined],
  ["therapist", 0, undefined],
])("a launch by an organisation's %s who is in %i circles opens %s", (role, childCount, expectedTab) => {
  const queryClient = new QueryClient();
  const children = Array.from({ length: childCount }, (_, index) => ({ id: String(index) }));
  queryClient.setQueryData(buildQueryKey(null, "listChildren", {}), { children });
  queryClient.setQueryData(buildQueryKey(null, "listOrgs", {}), { orgs: [{ role }] });

  expect(buildLaunchState(queryClient)?.routes[0].name).toBe(expectedTab);
});
