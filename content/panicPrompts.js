export const PANIC_PROMPTS = [
  "Get a glass of cold water, and drink it in small sips.",
  "Find where the urge sits in your body. Watch it, without doing anything about it.",
  "If you can, stand up and walk. To the next room and back is enough.",
  "It can feel as if this will keep building. Urges level off, then fade.",
  "Make two tight fists for a count of five, then let your hands go heavy.",
  "Send someone a message. It can be about anything.",
  "Name five things that you can see, then four that you can hear.",
  "Leave the spot where the craving began. Even another chair helps.",
  "Count down from 200 in sevens. If you lose your place, pick any number and go on.",
  "Let your shoulders drop and your jaw go loose.",
  "Give your hands a small job: tidy one surface, or rinse a cup.",
  "There is nothing to decide about the rest of today. Only this minute.",
];

export const PANIC_NOTES = {
  asking: { title: "Did it pass?", text: "Any answer is fine." },
  passed: {
    title: "Good job",
    text: "You had a craving and let it go by. That is the skill this whole plan is built on.",
  },
  ongoing: {
    title: "Some take longer",
    text: "A craving can last ten minutes or so, and it still ends. Stay for another round, or move somewhere else first.",
  },
};
