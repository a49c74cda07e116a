const MEASURE_FIELDS = ["measureType", "countBasis", "countsDistinct", "episodeSummary"] as const;
const LEVEL_FIELDS = ["baseline", "target"] as const;

/** A baseline or target has no meaning without its measure, so an edit of either side is checked against the other. */
export const GOAL_FIELD_DEPENDENCIES = {
  measureType: LEVEL_FIELDS,
  countBasis: LEVEL_FIELDS,
  countsDistinct: LEVEL_FIELDS,
  episodeSummary: LEVEL_FIELDS,
  baseline: MEASURE_FIELDS,
  target: MEASURE_FIELDS,
};
