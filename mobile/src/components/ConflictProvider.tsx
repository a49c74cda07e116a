import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { t } from "../i18n";
import { useRequiredContext } from "../utils/useRequiredContext";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { ModalSheet } from "./ModalSheet";
import { Panel } from "./Panel";

/** One field that was edited here and somewhere else. */
interface Conflict {
  label: string;
  ownText: string;
  currentText: string;
  canKeepBoth: boolean;
}

/** Undefined if the sheet was closed without a choice. */
type ConflictChoice = "own" | "current" | "both" | undefined;

export type RequestChoice = (conflict: Conflict) => Promise<ConflictChoice>;

type ConflictRequest = Conflict & { resolve(choice: ConflictChoice): void };

const ConflictContext = createContext<Dispatch<SetStateAction<ConflictRequest | undefined>> | null>(null);

/** Returns a function that shows both values in a sheet and resolves to the user's choice. */
export function useConflictChoice(): RequestChoice {
  const setRequest = useRequiredContext(ConflictContext, "ConflictProvider");
  const ownRequest = useRef<ConflictRequest>(undefined);
  // The sheet shows a record's text, so it closes with its form, as when the user loses access.
  useEffect(
    () => () => setRequest((request) => (request === ownRequest.current ? undefined : request)),
    [setRequest],
  );
  return useCallback<RequestChoice>(
    (conflict) =>
      new Promise((resolve) => {
        ownRequest.current = { ...conflict, resolve };
        setRequest(ownRequest.current);
      }),
    [setRequest],
  );
}

function VersionPanel({ heading, text }: { heading: string; text: string }): ReactNode {
  return (
    <Panel>
      <AppText variant="smallLabel" tone="neutral">
        {heading}
      </AppText>
      <AppText selectable>{text || t("common.conflict.empty")}</AppText>
    </Panel>
  );
}

export function ConflictProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConflictRequest>();

  function closeSheet(choice: ConflictChoice): void {
    request?.resolve(choice);
    setRequest(undefined);
  }

  return (
    <ConflictContext value={setRequest}>
      {children}
      {request && (
        <ModalSheet
          title={t("common.conflict.title", { label: request.label })}
          onClose={() => closeSheet(undefined)}
        >
          <AppText>{t("common.conflict.message")}</AppText>
          <VersionPanel heading={t("common.conflict.current")} text={request.currentText} />
          <VersionPanel heading={t("common.conflict.own")} text={request.ownText} />
          {request.canKeepBoth && (
            <ActionButton label={t("common.conflict.keepBoth")} onPress={() => closeSheet("both")} />
          )}
          <ActionButton
            label={t("common.conflict.keepCurrent")}
            variant="tinted"
            onPress={() => closeSheet("current")}
          />
          <ActionButton
            label={t("common.conflict.keepOwn")}
            variant="tinted"
            onPress={() => closeSheet("own")}
          />
        </ModalSheet>
      )}
    </ConflictContext>
  );
}
