import type { Endpoints } from "@inchstones/core";
import { accessLogController } from "./accessLogController";
import { accountDeletionController } from "./accountDeletionController";
import { accountController } from "./accountController";
import { careAreaController } from "./careAreaController";
import { childController } from "./childController";
import { exportController } from "./exportController";
import { goalController } from "./goalController";
import { holdController } from "./holdController";
import { homeController } from "./homeController";
import { inviteController } from "./inviteController";
import { membershipController } from "./membershipController";
import { orgController } from "./orgController";
import { postController } from "./postController";
import { progressController } from "./progressController";
import { reminderController } from "./reminderController";
import { sessionController } from "./sessionController";
import type { Controller } from "./types";

export const controllers: Controller<Endpoints> = {
  ...accountController,
  ...accountDeletionController,
  ...careAreaController,
  ...childController,
  ...holdController,
  ...homeController,
  ...goalController,
  ...sessionController,
  ...progressController,
  ...membershipController,
  ...inviteController,
  ...postController,
  ...orgController,
  ...reminderController,
  ...exportController,
  ...accessLogController,
};
