export const SUGGESTED_PROMPTS = [
  "How am I doing today?",
  "I have a craving",
  "What is my next step?",
  "How do I prepare?",
  "Help with my risky hours",
  "I slipped",
  "When is my quit date?",
  "How much have I saved?",
];

export const NO_ADVICE_LINE = "The coach gives no medical advice.";
