export const DEBRIEF_NOTES = {
  untracked: "Not tracked, so it adds nothing to the jar.",
  unanswered: "Nothing logged. Today will ask about it.",
  free: "A whole day without nicotine.",
  freeSoFar: "Nothing used so far.",
  under: (amount) => `${amount} under your limit.`,
  underSoFar: "Within your limit so far.",
  level: "Right on your limit.",
  overButFewer: (over, fewer) => `${over} over, and still ${fewer} below where you began.`,
  over: (over) => `${over} over. Your progress stays as it is.`,
};
