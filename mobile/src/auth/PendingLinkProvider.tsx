import { parseAppLink, type AppLinkKind } from "@inchstones/core";
import { noop } from "es-toolkit";
import {
  createContext,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from "react";
import { useDevice } from "../device/DeviceContext";
import { useRequiredContext } from "../utils/useRequiredContext";
import { useAccount } from "./AccountProvider";

/**
 * An invite code is stored, because the app may be closed while its recipient signs up. A locked keychain is
 * ignored, since the link can be opened again.
 */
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
  const { credentials } = useAccount();
  const [codes, setCodes] = useState<PendingLinks["codes"]>({});

  const handleLink = useEffectEvent((url: string) => {
    const link = parseAppLink(url);
    // A sign-in code that was kept until sign-out would then sign the user back in. For an unconfirmed account,
    // ExistingAccountLink takes it at once.
    if (!link || (link.kind === "sign-in" && credentials?.user.emailConfirmed)) return;
    if (link.kind === "invite" && !credentials) secrets.setItem(INVITE_CODE_KEY, link.code).catch(noop);
    setCodes((current) => ({ ...current, [link.kind]: link.code }));
  });

  useEffect(() => {
    secrets
      .getItem(INVITE_CODE_KEY)
      .then((invite) => invite && setCodes((current) => ({ invite, ...current })))
      .catch(noop);
    return subscribeToLinks((url) => handleLink(url));
  }, [secrets, subscribeToLinks]);

  const clearCode = useCallback(
    (kind: AppLinkKind) => {
      if (kind === "invite") secrets.removeItem(INVITE_CODE_KEY).catch(noop);
      setCodes((current) => ({ ...current, [kind]: undefined }));
    },
    [secrets],
  );

  const value = useMemo(() => ({ codes, clearCode }), [codes, clearCode]);
  return <PendingLinkContext value={value}>{children}</PendingLinkContext>;
}
