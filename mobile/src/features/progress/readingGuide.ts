export const READING_GUIDE = [
  {
    heading: "Percent of target",
    text: "How far the latest entry has come from the baseline (0%) to the target (100%), as both stand at the end of the period.",
  },
  {
    heading: "Trend",
    text: "The direction of a straight line through every entry in the period. Within half a point of percent of target a week, it counts as steady.",
  },
  {
    heading: "Too early to be sure",
    text: "Good and hard days alone could explain the direction: the 95% confidence interval of the line's slope includes zero. Even a clear trend is a guide for the care team, and doesn't show what caused the change.",
  },
  {
    heading: "Aim line",
    text: "The even pace that would reach the target by its date.",
  },
];
