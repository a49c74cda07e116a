import { parseAppLink, type AppLinkKind } from "@inchstones/core";
import { createContext, useCallback, useEffect, useMemo, useState, type ReactNode } from "react";
import { useDevice } from "../device/DeviceContext";
import { useRequiredContext } from "../useRequiredContext";

/** An invite code is stored, because the app may be closed while its recipient signs up. */
const INVITE_CODE_KEY = "pendingInviteCode";

interface PendingLinks {
  /** The codes of links that were opened and that no screen has taken yet. */
  codes: Partial<Record<AppLinkKind, string>>;
  clearCode(kind: AppLinkKind): void;
}

const PendingLinkContext = createContext<PendingLinks | null>(null);

export function usePendingLinks(): PendingLinks {
  return useRequiredContext(PendingLinkContext, "PendingLinkProvider");
}

export function PendingLinkProvider({ children }: { children: ReactNode }): ReactNode {
  const { secrets, subscribeToLinks } = useDevice();
  const [codes, setCodes] = useState<PendingLinks["codes"]>({});

  useEffect(() => {
    void secrets
      .getItem(INVITE_CODE_KEY)
      .then((invite) => invite && setCodes((current) => ({ invite, ...current })));
    return subscribeToLinks((url) => {
      const link = parseAppLink(url);
      if (!link) return;
      if (link.kind === "invite") void secrets.setItem(INVITE_CODE_KEY, link.code);
      setCodes((current) => ({ ...current, [link.kind]: link.code }));
    });
  }, [secrets, subscribeToLinks]);

  const clearCode = useCallback(
    (kind: AppLinkKind) => {
      if (kind === "invite") void secrets.removeItem(INVITE_CODE_KEY);
      setCodes((current) => ({ ...current, [kind]: undefined }));
    },
    [secrets],
  );

  const value = useMemo(() => ({ codes, clearCode }), [codes, clearCode]);
  return <PendingLinkContext value={value}>{children}</PendingLinkContext>;
}
