// These show on a lock screen, so they name no amount and no product.
export const ALERT_TEXTS = {
  risky: (leadMinutes) => ({
    title: "A harder stretch is coming",
    body: `It starts in ${leadMinutes} minutes. Now is a good time to set up something else to do.`,
  }),
  debrief: { title: "Your daily debrief", body: "Take a moment to see how the day went." },
  step: { title: "A new step starts today", body: "See what is coming, and how to prepare." },
  lastStep: {
    title: "Your last step starts today",
    body: "This is the day you have been working towards. See how to get through it.",
  },
};
