import {
  EMPTY_ABOUT_ME,
  isParent,
  type AboutMe,
  type AboutMeFields,
  type TopicField,
} from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { OptionRow } from "../../components/form/OptionRow";
import { IconTile } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Layout";
import { Page } from "../../components/Page";
import { Panel } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { StatusMessage } from "../../components/StatusMessage";
import { UnreadableNotice } from "../../components/UnreadableNotice";
import { listAlerts, listTopics } from "../../features/aboutMe/aboutMeText";
import { AlertList } from "../../features/aboutMe/AlertList";
import { ContactList } from "../../features/aboutMe/ContactList";
import { PrintActions } from "../../features/printing/PrintActions";
import { formatDate } from "../../format/dates";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useHome } from "../../hooks/useHome";
import { t } from "../../i18n";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import type { AreaStyle } from "../../theme";
import { hasRoomForNotes, renderAboutMeHtml } from "./aboutMeHtml";

const TOPIC_STYLES: Record<TopicField, AreaStyle> = {
  communication: { icon: "chatbubbles-outline", tone: "blue" },
  upsets: { icon: "rainy-outline", tone: "violet" },
  calms: { icon: "leaf-outline", tone: "teal" },
  loves: { icon: "heart-outline", tone: "pink" },
};

function hasContent(page: AboutMeFields): boolean {
  return listAlerts(page).length + listTopics(page).length + page.contacts.length > 0;
}

function PageSections({ page }: { page: AboutMe }): ReactNode {
  const { timeZone } = useCurrentChild();
  return (
    <>
      {page.unreadable && <UnreadableNotice message={t("aboutMe.unreadable")} />}
      {listAlerts(page).length > 0 && (
        <Section title={t("aboutMe.safety.heading")}>
          <AlertList page={page} />
        </Section>
      )}
      {listTopics(page).map(({ field, label, value }) => (
        <Panel key={field}>
          <Row gap="md">
            <IconTile name={TOPIC_STYLES[field].icon} tone={TOPIC_STYLES[field].tone} size={32} />
            <Column fill>
              <AppText role="heading" variant="subheading">
                {label}
              </AppText>
            </Column>
          </Row>
          <AppText>{value}</AppText>
        </Panel>
      ))}
      <ContactList contacts={page.contacts} />
      <AppText variant="small" tone="neutral">
        {t("aboutMe.updated", { date: formatDate(page.updatedAt, timeZone) })}
      </AppText>
    </>
  );
}

function ChildNotesSection({ children }: { children: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, notes } = useCurrentChild();
  const editButton = usePermission("manageCircle") && (
    <ActionButton
      label={t("common.edit")}
      accessibilityLabel={t("common.labeledValue", {
        label: t("common.edit"),
        value: t("aboutMe.notes.title"),
      })}
      variant="plain"
      onPress={() => navigation.navigate("EditChild", { childId })}
    />
  );
  return (
    <Section title={t("aboutMe.notes.title")} action={editButton}>
      <Panel>
        <AppText>{notes}</AppText>
      </Panel>
      {children}
    </Section>
  );
}

export function AboutMeScreen({ navigation }: ScreenProps<"AboutMe">): ReactNode {
  const child = useCurrentChild();
  const { id: childId, firstName, notes, membership } = child;
  const refreshData = useRefresh(childId);
  const query = useHome(childId);
  const isLoaded = query.data !== undefined;
  const stored = query.data?.aboutMe;
  const page = stored && hasContent(stored) ? stored : undefined;
  const canEdit = isParent(membership);
  const [notesChoice, setNotesChoice] = useState<boolean>();
  const printedPage = { child, page: page ?? EMPTY_ABOUT_ME, notes };
  const hasRoom = hasRoomForNotes(printedPage);
  const includesNotes = notesChoice ?? hasRoom;
  const renderHtml = (): string => renderAboutMeHtml({ ...printedPage, notes: includesNotes ? notes : "" });
  const openEditor = (): void => navigation.navigate("AboutMeEditor", { childId });

  return (
    <Page
      title={t("aboutMe.title")}
      titleAction={
        canEdit && page && <IconButton label={t("common.edit")} icon="create-outline" onPress={openEditor} />
      }
      footer={
        isLoaded && (page || notes) ? (
          <PrintActions fileSuffix="about-me.pdf" renderHtml={renderHtml} />
        ) : undefined
      }
      onRefresh={refreshData}
    >
      {!isLoaded && <QueryStatus query={query} />}
      {page && <PageSections page={page} />}
      {notes ? (
        <ChildNotesSection>
          <OptionRow
            role="checkbox"
            label={t("aboutMe.notes.include")}
            hint={hasRoom ? undefined : t("aboutMe.notes.tooLong")}
            isChecked={includesNotes}
            onPress={() => setNotesChoice(!includesNotes)}
          />
        </ChildNotesSection>
      ) : null}
      {isLoaded && !page && (
        <StatusMessage
          icon="happy-outline"
          title={t("aboutMe.empty.title", { name: firstName })}
          message={t(canEdit ? "aboutMe.empty.forParents" : "aboutMe.empty.forOthers", { name: firstName })}
        >
          {canEdit && (
            <ActionButton label={t("aboutMe.empty.start")} icon="create-outline" onPress={openEditor} />
          )}
        </StatusMessage>
      )}
    </Page>
  );
}
