import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool } from "pg";
import { createAccessEventModel, type AccessEventModel } from "./accessEventModel";
import { createActivityModel, type ActivityModel } from "./activityModel";
import { createAddendumModel, type AddendumModel } from "./addendumModel";
import { createAssignmentModel, type AssignmentModel } from "./assignmentModel";
import { createAuthTokenModel, type AuthTokenModel } from "./authTokenModel";
import { createCareAreaModel, type CareAreaModel } from "./careAreaModel";
import { createChildModel, type ChildModel } from "./childModel";
import { createClusterEventModel, type ClusterEventModel } from "./clusterEventModel";
import { createDeliveryModel, type DeliveryModel } from "./deliveryModel";
import { createEmailCodeModel, type EmailCodeModel } from "./emailCodeModel";
import { createFileModel, type FileModel } from "./fileModel";
import { createGoalModel, type GoalModel } from "./goalModel";
import { createHoldModel, type HoldModel } from "./holdModel";
import { createImportModel, type ImportModel } from "./importModel";
import { createInviteModel, type InviteModel } from "./inviteModel";
import { createLastSessionModel, type LastSessionModel } from "./lastSessionModel";
import { createMembershipModel, type MembershipModel } from "./membershipModel";
import { createOrgModel, type OrgModel } from "./orgModel";
import { createOrgLinkModel, type OrgLinkModel } from "./orgLinkModel";
import { createOrgMemberModel, type OrgMemberModel } from "./orgMemberModel";
import { createOutgoingMailModel, type OutgoingMailModel } from "./outgoingMailModel";
import { createProgressModel, type ProgressModel } from "./progressModel";
import { createPurgeModel, type PurgeModel } from "./purgeModel";
import { createRecordModel, createRecordModels, type RecordModels } from "./recordModel";
import { createReminderModel, type ReminderModel } from "./reminderModel";
import { createRevisionModel, type RevisionModel } from "./revisionModel";
import { createSessionModel, type SessionModel } from "./sessionModel";
import { createSessionSyncModel, type SessionSyncModel } from "./sessionSyncModel";
import { createUserModel, type UserModel } from "./userModel";
import type { Database } from "./database";
import { createLockRetrier, createRetryingClient } from "./lockRetry";
import type { RecordCipher } from "./recordCipher";
import { runPoolTransaction } from "./transaction";

export interface Models extends RecordModels {
  accessEvents: AccessEventModel;
  activity: ActivityModel;
  addenda: AddendumModel;
  assignments: AssignmentModel;
  authTokens: AuthTokenModel;
  careAreas: CareAreaModel;
  children: ChildModel;
  clusterEvents: ClusterEventModel;
  deliveries: DeliveryModel;
  emailCodes: EmailCodeModel;
  files: FileModel;
  goals: GoalModel;
  holds: HoldModel;
  imports: ImportModel;
  invites: InviteModel;
  lastSessions: LastSessionModel;
  memberships: MembershipModel;
  orgs: OrgModel;
  orgLinks: OrgLinkModel;
  orgMembers: OrgMemberModel;
  outgoingMail: OutgoingMailModel;
  progress: ProgressModel;
  purge: PurgeModel;
  reminders: ReminderModel;
  revisions: RevisionModel;
  sessions: SessionModel;
  sessionSync: SessionSyncModel;
  users: UserModel;
}

export interface Store extends Models {
  /**
   * Commits if `work` resolves and rolls back if it throws. A nested call joins the outer transaction.
   * `work` runs again after a lock timeout, so it must have no effect outside the database.
   */
  runTransaction<Result>(work: (store: Store) => Promise<Result>): Promise<Result>;
  /** Throws unless the database is reachable and writable. */
  checkConnection(): Promise<void>;
}

function createModels(database: Database): Models {
  return {
    ...createRecordModels((tableName) => createRecordModel(database, tableName)),
    accessEvents: createAccessEventModel(database),
    activity: createActivityModel(database),
    addenda: createAddendumModel(database),
    assignments: createAssignmentModel(database),
    authTokens: createAuthTokenModel(database),
    careAreas: createCareAreaModel(database),
    children: createChildModel(database),
    clusterEvents: createClusterEventModel(database),
    deliveries: createDeliveryModel(database),
    emailCodes: createEmailCodeModel(database),
    files: createFileModel(database),
    goals: createGoalModel(database),
    holds: createHoldModel(database),
    imports: createImportModel(database),
    invites: createInviteModel(database),
    lastSessions: createLastSessionModel(database),
    memberships: createMembershipModel(database),
    orgs: createOrgModel(database),
    orgLinks: createOrgLinkModel(database),
    orgMembers: createOrgMemberModel(database),
    outgoingMail: createOutgoingMailModel(database),
    progress: createProgressModel(database),
    purge: createPurgeModel(database),
    reminders: createReminderModel(database),
    revisions: createRevisionModel(database),
    sessions: createSessionModel(database),
    sessionSync: createSessionSyncModel(database),
    users: createUserModel(database),
  };
}

function createStore(
  client: Database["client"],
  cipher: RecordCipher,
  runTransaction: Store["runTransaction"],
): Store {
  // Outside its own transactions, drizzle calls only `query`.
  const orm = drizzle({ client: client as Pool, casing: "snake_case" });
  return {
    ...createModels({ orm, client, cipher }),
    runTransaction,
    async checkConnection() {
      // A write that matches no row fails in a read-only database, and otherwise changes nothing.
      await client.query("update care_areas set active = active where false");
    },
  };
}

/** `client` must be inside a transaction. */
export function createTransactionStore(client: Database["client"], cipher: RecordCipher): Store {
  const store: Store = createStore(client, cipher, (nestedWork) => nestedWork(store));
  return store;
}

export function createPostgresStore(pool: Pool, cipher: RecordCipher): Store {
  const retryOnLock = createLockRetrier();
  return createStore(createRetryingClient(pool, retryOnLock), cipher, (work) =>
    retryOnLock(() => runPoolTransaction(pool, (client) => work(createTransactionStore(client, cipher)))),
  );
}
