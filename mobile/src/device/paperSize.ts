/** In points. */
export const PAPER_SIZES = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } } as const;
export type PaperFormat = keyof typeof PAPER_SIZES;

/** CLDR's `paperSize` territories. */
const LETTER_REGIONS = ["BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"];

export function getPaperFormat(regionCode: string | null | undefined): PaperFormat {
  return regionCode && LETTER_REGIONS.includes(regionCode) ? "Letter" : "A4";
}
