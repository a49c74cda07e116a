import type { Goal } from "@inchstones/core";
import { use, useCallback, useMemo, type ReactNode } from "react";
import { Page } from "../../../components/Page";
import { PageRouteContext } from "../../../components/PageHeader";
import { QueryStatus } from "../../../components/QueryContent";
import type { SessionDraft, UpdateDraft } from "../../../features/sessionDraft/draftSchema";
import { refreshGroupStart, replaceGroupDraft } from "../../../features/sessionDraft/group";
import type { VisitPreset } from "../../../features/sessionDraft/sessionSetup";
import { formatDateAndTime } from "../../../features/sessions/sessionLabels";
import { useAllGoals } from "../../../hooks/useAllGoals";
import { CurrentChildContext } from "../../../hooks/useChildren";
import { useRecordOpening } from "../../../hooks/useRecordOpening";
import { t } from "../../../i18n";
import { SessionPage, type SessionPageProps } from "../SessionPage";
import { SessionPhotos } from "../SessionPhotos";
import { useBlankDraft } from "../useBlankDraft";
import type { GroupChild } from "./GroupTabs";
import type { GroupDraftsState } from "./useGroupDrafts";

interface GroupMemberPageProps
  extends
    Omit<SessionPageProps, "title" | "layout" | "draft" | "startText" | "goals" | "updateDraft">,
    Pick<GroupDraftsState, "updateDrafts"> {
  member: GroupChild;
  visit: VisitPreset | undefined;
}

function applyDefaultGoals(draft: SessionDraft, { entries }: SessionDraft): SessionDraft {
  return draft.needsDefaultGoals ? { ...draft, entries, needsDefaultGoals: undefined } : draft;
}

function MemberSession({
  member,
  visit,
  updateDrafts,
  ...pageProps
}: GroupMemberPageProps & { goals: Goal[] }): ReactNode {
  const { id: childId, timeZone } = member.child;
  const { startedAt } = member.draft;
  const blankDraft = useBlankDraft(pageProps.goals, { visit });
  const startText = useMemo(() => formatDateAndTime(startedAt, timeZone), [startedAt, timeZone]);
  const updateDraft = useCallback<UpdateDraft>(
    (update) =>
      updateDrafts((current) => {
        const drafts = refreshGroupStart(current, new Date(blankDraft.startedAt));
        const draft = drafts.find((candidate) => candidate.childId === childId);
        return draft ? replaceGroupDraft(drafts, update(applyDefaultGoals(draft, blankDraft))) : current;
      }),
    [updateDrafts, childId, blankDraft],
  );

  return (
    <SessionPage
      {...pageProps}
      title={t("logSession.group.title")}
      layout="live"
      draft={applyDefaultGoals(member.draft, blankDraft)}
      startText={startText}
      updateDraft={updateDraft}
      photoField={
        <SessionPhotos
          draft={member.draft}
          updateDraft={updateDraft}
          hint={t("files.groupHint", { name: member.name })}
        />
      }
    />
  );
}

/** The session page with `member` as the current child, whichever child the route names. */
export function GroupMemberPage(props: GroupMemberPageProps): ReactNode {
  const { child, name } = props.member;
  const pageRoute = use(PageRouteContext);
  const goalsQuery = useAllGoals(child.id);
  useRecordOpening(child);

  return (
    <CurrentChildContext value={child}>
      <PageRouteContext value={{ ...pageRoute, subjectName: name }}>
        {goalsQuery.data ? (
          <MemberSession {...props} goals={goalsQuery.data.goals} />
        ) : (
          <Page title={t("logSession.group.title")} footer={props.tabs} titleAction={props.groupAction}>
            <QueryStatus query={goalsQuery} />
          </Page>
        )}
      </PageRouteContext>
    </CurrentChildContext>
  );
}
