import type { ReactNode } from "react";
import { StatusTag } from "../../components/StatusTag";
import { describeEndDate } from "./accessText";

export function EndDateTag({ endsOn }: { endsOn: string | null | undefined }): ReactNode {
  return endsOn ? <StatusTag label={describeEndDate(endsOn)} tone="warning" icon="calendar-outline" /> : null;
}
