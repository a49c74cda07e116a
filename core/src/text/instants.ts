const TWO_DIGIT_NUMBERS = Array.from({ length: 100 }, (_item, value) => String(value).padStart(2, "0"));

/** Equals `toISOString` for four-digit years. In V8 it takes half the time, and a chart has hundreds of instants. */
export function formatIsoInstant(epochMs: number): string {
  const date = new Date(epochMs);
  const month = TWO_DIGIT_NUMBERS[date.getUTCMonth() + 1];
  const day = TWO_DIGIT_NUMBERS[date.getUTCDate()];
  const hours = TWO_DIGIT_NUMBERS[date.getUTCHours()];
  const minutes = TWO_DIGIT_NUMBERS[date.getUTCMinutes()];
  const seconds = TWO_DIGIT_NUMBERS[date.getUTCSeconds()];
  const milliseconds = String(date.getUTCMilliseconds()).padStart(3, "0");
  return `${date.getUTCFullYear()}-${month}-${day}T${hours}:${minutes}:${seconds}.${milliseconds}Z`;
}
