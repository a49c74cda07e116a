import type { TableDeclaration } from "../tableDeclaration";
import type { careAreas, careAreaVersion } from "./careAreas";
import { NOT_IN_CHILD_RECORD } from "./columns";

export const careAreasDeclaration: TableDeclaration<typeof careAreas> = {
  scope: [],
  export: { within: "careAreas" },
  onAuthorPurge: "foreignKeys",
};

export const careAreaVersionDeclaration: TableDeclaration<typeof careAreaVersion> = NOT_IN_CHILD_RECORD;
