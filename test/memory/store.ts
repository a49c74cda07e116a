import { createRecordModels } from "../../backend/src/models/recordModel";
import type { Models, Store } from "../../backend/src/models/store";
import { copyTables, type MemoryDatabase } from "./database";
import { createAccessEventModel } from "./models/accessEventModel";
import { createActivityModel } from "./models/activityModel";
import { createAddendumModel } from "./models/addendumModel";
import { createAssignmentModel } from "./models/assignmentModel";
import { createAuthTokenModel } from "./models/authTokenModel";
import { createCareAreaModel } from "./models/careAreaModel";
import { createChildModel } from "./models/childModel";
import { createClusterEventModel } from "./models/clusterEventModel";
import { createDeliveryModel } from "./models/deliveryModel";
import { createEmailCodeModel } from "./models/emailCodeModel";
import { createFileModel } from "./models/fileModel";
import { createGoalModel } from "./models/goalModel";
import { createHoldModel } from "./models/holdModel";
import { createImportModel } from "./models/importModel";
import { createInviteModel } from "./models/inviteModel";
import { createLastSessionModel } from "./models/lastSessionModel";
import { createMembershipModel } from "./models/membershipModel";
import { createOrgModel } from "./models/orgModel";
import { createOrgLinkModel } from "./models/orgLinkModel";
import { createOrgMemberModel } from "./models/orgMemberModel";
import { createOutgoingMailModel } from "./models/outgoingMailModel";
import { createProgressModel } from "./models/progressModel";
import { createPurgeModel } from "./models/purgeModel";
import { createRecordModel } from "./models/recordModel";
import { createReminderModel } from "./models/reminderModel";
import { createRevisionModel } from "./models/revisionModel";
import { createSessionModel } from "./models/sessionModel";
import { createSessionSyncModel } from "./models/sessionSyncModel";
import { createUserModel } from "./models/userModel";

function createModels(database: MemoryDatabase): Models {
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

/** In-memory models do no I/O, so a transaction finishes before another request can start and needs no locks. */
export function createMemoryStore(database: MemoryDatabase): Store {
  const store: Store = {
    ...createModels(database),
    checkConnection: async () => {},
    async runTransaction(work) {
      const snapshot = copyTables(database.tables);
      try {
        return await work(store);
      } catch (error) {
        Object.assign(database.tables, snapshot);
        throw error;
      }
    },
  };
  return store;
}
