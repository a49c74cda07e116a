import type { SheetAnswers, SheetPreview } from "@inchstones/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useAccount } from "../auth/AccountProvider";

export interface Sheet {
  name: string;
  bytes: Uint8Array;
}

export interface SheetReading {
  sheet: Sheet | undefined;
  answers: SheetAnswers;
  /** The last preview of `sheet`. It predates the latest answer while `isPending` or after an `error`. */
  preview: SheetPreview | undefined;
  isPending: boolean;
  error: Error | null;
  readSheet(sheet: Sheet, answers?: SheetAnswers): void;
  clearSheet(): void;
}

/** The server keeps nothing between previews, so each answer sends the sheet again. */
export function useSheetPreview(childId: string): SheetReading {
  const { client } = useAccount();
  const [preview, setPreview] = useState<SheetPreview>();
  const { variables, isPending, error, mutate, reset } = useMutation({
    mutationFn: ({ sheet, answers }: { sheet: Sheet; answers: SheetAnswers }) =>
      client.callEndpoint("previewImport", {
        params: { id: childId },
        query: answers,
        rawBody: { bytes: sheet.bytes, mediaType: "application/octet-stream" },
      }),
    gcTime: 0,
  });

  return {
    sheet: variables?.sheet,
    answers: variables?.answers ?? {},
    preview,
    isPending,
    error,
    readSheet: (sheet, answers = {}) =>
      mutate({ sheet, answers }, { onSuccess: (result) => setPreview(result) }),
    clearSheet() {
      reset();
      setPreview(undefined);
    },
  };
}
