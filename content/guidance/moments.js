/**
 * Times of day. `plans` are if-then suggestions, and `secondRound` is what to try when a step
 * ran over at that time.
 */
export const MOMENTS = {
  waking: {
    plans: ["I’ll shower and dress before I decide.", "I’ll drink a glass of water and get some daylight."],
    secondRound: "Change the order in which you start the day: wash, dress and eat before you go near {kit}.",
  },
  morning: {
    plans: ["I’ll take my break as a walk round the block.", "I’ll make a different drink and have it somewhere new."],
    secondRound: "Take your usual break as a short walk, and leave {kit} behind.",
  },
  midday: {
    plans: ["I’ll get up as soon as I’ve eaten and brush my teeth.", "I’ll get outside and walk for five minutes."],
    secondRound: "Have the ten minutes after lunch planned before you eat: teeth, a walk or a call.",
  },
  afternoon: {
    plans: ["I’ll climb some stairs and refill my water.", "I’ll eat a snack and switch to a small task."],
    secondRound: "Get ahead of the slump with a snack and five minutes outside, before the urge arrives.",
  },
  evening: {
    plans: ["I’ll change my clothes and go out for ten minutes.", "I’ll wash up, then sit somewhere different."],
    secondRound:
      "Mark the start of the evening another way, with a walk or a shower, and leave {kit} in another room through dinner.",
  },
  lateEvening: {
    plans: [
      "I’ll make a hot drink and have it in a different seat.",
      "I’ll get up and do one small job before I decide.",
    ],
    secondRound:
      "Give your hands something to do for that part of the evening, and keep {kit} out of the room where you relax.",
  },
  late: {
    plans: [
      "I’ll brush my teeth and start getting ready for bed.",
      "I’ll make a caffeine-free drink and put my screen down.",
    ],
    secondRound: "Set a closing time. Put {kit} away, brush your teeth, and go to bed a little sooner.",
  },
  beforeNight: {
    plans: ["I’ll eat something proper before the night starts.", "I’ll put on a podcast and keep my hands busy."],
    secondRound: "Eat a proper meal before the night starts, and pack only what the limit allows.",
  },
  night: {
    plans: [
      "I’ll walk somewhere brightly lit and drink cold water.",
      "I’ll have my snack and talk to whoever else is up.",
    ],
    secondRound:
      "Treat it as tiredness first: bright light, food and a brisk walk, with {kit} somewhere that takes effort to reach.",
  },
  afterNight: {
    plans: ["I’ll have a light breakfast and a warm shower.", "I’ll darken the room and put on something calm."],
    secondRound: "Give the end of the night a fixed order that leads to bed, and put {kit} away before it begins.",
  },
  any: {
    plans: ["I’ll walk for five minutes before I decide.", "I’ll open Panic and breathe until the timer ends."],
    secondRound:
      "Hold the first {use} back a little, and check at the middle of your day that half of the limit is left.",
  },
};

/** A third suggestion, for the product. The first that fits is used. */
export const PRODUCT_PLANS = [
  ["zero", "I’ll text someone and tell myself, “{iDont}.”"],
  ["cigarette", "I’ll leave the pack where it is and chew a mint."],
  ["heated", "I’ll leave the device in its case and make a hot drink."],
  ["vape", "I’ll put the vape in another room and sip through a straw."],
  ["lip", "I’ll have a mint and leave the tin shut for ten minutes."],
  ["gum", "I’ll chew ordinary gum for ten minutes first."],
  ["lozenge", "I’ll let a plain mint dissolve first."],
];

/** Opens the advice for an extended step. The first that fits is used. */
export const OVERRUNS = [
  ["hours", "On the days that went over, the extra built up most {hours}."],
  ["", "No one time of day stood out last round."],
];

/** Takes the place of a moment's `secondRound` at zero, under the pack notice, and in every other round. */
export const PLAN_TACTIC = "Write an if-then plan below and use it every day, such as: “{plan}”";

/** For a step that has been extended. Every line that fits is shown. */
export const SECOND_ROUND = [
  ["packNotice", "Show a pharmacist your log from the last round, and go by what they and your pack say."],
  [
    "!baseline !zero !repeated",
    "More time on a step is part of the plan. Everything that you have cut so far still counts.",
  ],
  [
    "baseline !packNotice",
    "Your days are running above the amount that you first gave. If that was a low guess, you can start from a truer one in Settings.",
  ],
  [
    "zero",
    "Your quit date stays where it is, and every day without still counts. Put anything that is left out of reach, and carry on from today.",
  ],
  [
    "repeated !baseline !zero !packNotice",
    "Some limits take a few rounds, and you are still here. A pharmacist can tell you what extra support there is.",
  ],
];
