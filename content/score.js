export const BAND_TEXTS = {
  light: { label: "Light", meaning: "Nicotine has a fairly loose hold on your day." },
  moderate: { label: "Moderate", meaning: "Nicotine shapes parts of your day." },
  strong: {
    label: "Strong",
    meaning: "Nicotine is woven through your day, so your plan goes easier on each cut where it can.",
  },
};

export const SCORE_PARTS = {
  amount: "Daily amount",
  waking: "First use after waking",
  illness: "Use when ill",
  riskyHours: "Risky hours",
};

export const SCORE_CAVEAT = "The score sizes your steps. It is not a diagnosis.";
