import { t } from "../../i18n";
import type { Draft } from "../../offline/drafts";

export function getDraftLabel({ kind, sessionId }: Pick<Draft, "kind" | "sessionId">): string {
  if (kind === "review") return t("reviews.draft.label");
  return t(kind === "session" && sessionId ? "unsent.draft.kind.edit" : `unsent.draft.kind.${kind}`);
}
