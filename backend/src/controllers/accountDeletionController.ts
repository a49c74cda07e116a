import type { accountDeletionEndpoints } from "@inchstones/core";
import { requestAccountDeletion } from "../services/deletion/accountDeletionService";
import { previewAccountDeletion } from "../services/deletion/deletionPreviewService";
import type { Controller } from "./types";

export const accountDeletionController: Controller<typeof accountDeletionEndpoints> = {
  previewAccountDeletion: (context, { caller }) => previewAccountDeletion(context, caller),

  deleteAccount: async (context, { caller, body }) => ({
    user: await requestAccountDeletion(context, caller, body),
  }),
};
