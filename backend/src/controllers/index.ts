import type { Endpoints } from "@inchstones/core";
import { aboutMeController } from "./aboutMeController";
import { accessLogController } from "./accessLogController";
import { accessRequestController } from "./accessRequestController";
import { accountDeletionController } from "./accountDeletionController";
import { accountController } from "./accountController";
import { activityController } from "./activityController";
import { allowanceController } from "./allowanceController";
import { createBatchController } from "./batchController";
import { careAreaController } from "./careAreaController";
import { childController } from "./childController";
import { exportController } from "./exportController";
import { fileController } from "./fileController";
import { goalController } from "./goalController";
import { holdController } from "./holdController";
import { homeController } from "./homeController";
import { importController } from "./importController";
import { inviteController } from "./inviteController";
import { membershipController } from "./membershipController";
import { noteController } from "./noteController";
import { orgController } from "./orgController";
import { postController } from "./postController";
import { practiceController } from "./practiceController";
import { progressController } from "./progressController";
import { reminderController } from "./reminderController";
import { reviewController } from "./reviewController";
import { scheduleController } from "./scheduleController";
import { securityController } from "./securityController";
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
  ...createBatchController(() => controllers),
  ...noteController,
  ...aboutMeController,
  ...activityController,
  ...practiceController,
  ...scheduleController,
  ...allowanceController,
  ...importController,
  ...securityController,
  ...accessRequestController,
  ...fileController,
  ...reviewController,
};
