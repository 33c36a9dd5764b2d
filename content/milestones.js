/** General on purpose: they hold for every product, and make no medical claim. A month is 720 hours. */
export const MILESTONES = [
  { key: "20m", hoursSinceLastUse: 1 / 3, title: "20 minutes", text: "Longer than most cravings last." },
  { key: "8h", hoursSinceLastUse: 8, title: "8 hours", text: "Your body has had a real break." },
  { key: "24h", hoursSinceLastUse: 24, title: "24 hours", text: "Every one of a day’s habits, done without it." },
  { key: "48h", hoursSinceLastUse: 48, title: "48 hours", text: "Well into the days that many find hardest." },
  { key: "72h", hoursSinceLastUse: 72, title: "72 hours", text: "For many, cravings come less often from here." },
  { key: "2w", hoursSinceLastUse: 336, title: "2 weeks", text: "Sleep, mood and focus often begin to settle." },
  { key: "1mo", hoursSinceLastUse: 720, title: "1 month", text: "Most people feel much more like themselves." },
  { key: "3mo", hoursSinceLastUse: 2160, title: "3 months", text: "Going without has become the routine." },
];
