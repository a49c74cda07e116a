import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { InitialsAvatar } from "../../components/InitialsAvatar";
import { Column, Row } from "../../components/Layout";
import { formatDay } from "../../format/dates";
import { useCurrentChild } from "../../hooks/useChildren";

interface AuthorLineProps {
  authorId: string | null;
  authorName: string;
  time: string;
}

export function AuthorLine({ authorId, authorName, time }: AuthorLineProps): ReactNode {
  const { timeZone } = useCurrentChild();
  return (
    <Row gap="md">
      <InitialsAvatar id={authorId} name={authorName} size={36} />
      <Column fill gap="none">
        <AppText variant="label">{authorName}</AppText>
        <AppText variant="small" tone="neutral">
          {formatDay(time, timeZone)}
        </AppText>
      </Column>
    </Row>
  );
}
