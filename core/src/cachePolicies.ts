import { endpoints, type EndpointName, type Endpoints } from "./endpoints";
import type { CachePolicy, Endpoint } from "./validators/endpoint";
import { DEFAULT_PROGRESS_WINDOW } from "./validators/progress";

type GetWithoutCache = {
  [Name in EndpointName]: Endpoints[Name] extends { method: "GET"; cache?: never } ? Name : never;
}[EndpointName];

/** A compile error here names a GET that needs a `cache` in its endpoint. */
const CACHE_POLICIES: Partial<Record<EndpointName, CachePolicy>> = {
  listChildren: { mode: "stored", priority: 100 },
  listCareAreas: { mode: "prefetched", priority: 90, isNeededToLog: true },
  listGoals: { mode: "prefetched", priority: 80, isNeededToLog: true },
  getHome: { mode: "prefetched", priority: 75 },
  listOrgs: { mode: "stored", priority: 70 },
  listReminders: { mode: "stored", priority: 60 },
  listSessionDetails: { mode: "prefetched", priority: 40 },
  getProgress: { mode: "prefetched", priority: 30, query: { window: DEFAULT_PROGRESS_WINDOW } },

  getAccount: { mode: "stored" },
  getChild: { mode: "stored" },
  getGoal: { mode: "stored" },
  getSession: { mode: "stored" },
  listChildInvites: { mode: "stored" },
  listDeletedChildren: { mode: "stored" },
  listDeliveries: { mode: "stored" },
  listHolds: { mode: "stored" },
  listLinkedChildren: { mode: "stored" },
  listMembers: { mode: "stored" },
  listOrgInvites: { mode: "stored" },
  listOrgLinks: { mode: "stored" },
  listOrgMembers: { mode: "stored" },
  listPosts: { mode: "stored" },
  listSessionAuthors: { mode: "stored" },
  listSessions: { mode: "stored" },
  listSessionVersions: { mode: "stored" },

  exportCsv: { mode: "notStored" },
  exportDeliveries: { mode: "notStored" },
  exportJson: { mode: "notStored" },
  listAccessEvents: { mode: "notStored" },
  previewAccountDeletion: { mode: "notStored" },
} satisfies Record<GetWithoutCache, CachePolicy>;

/** A POST that only reads, such as a review pack, needs no declaration and is stored. */
export function getCachePolicy(name: EndpointName): CachePolicy {
  const endpoint: Endpoint = endpoints[name];
  return endpoint.cache ?? CACHE_POLICIES[name] ?? { mode: "stored" };
}
