/** In UTF-16 code units. */
const MAX_EXCERPT_LENGTH = 120;

const graphemeSegmenter = new Intl.Segmenter();

/** The start of `body` on one line, truncated at a grapheme boundary. */
export function buildExcerpt(body: string): string {
  const line = body.replace(/\s+/g, " ");
  const firstOmitted = graphemeSegmenter.segment(line).containing(MAX_EXCERPT_LENGTH);
  return firstOmitted ? `${line.slice(0, firstOmitted.index).trimEnd()}…` : line;
}
