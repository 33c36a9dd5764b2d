/** The zero step's guide. `days` counts from the quit date, and every line that fits is shown. */
export const QUIT_GUIDE = [
  {
    key: "before",
    title: "The day before",
    days: [-1, -1],
    lines: [
      ["", "Keep it an ordinary day. A last binge only makes the drop steeper."],
      ["!medicine", "Before bed, get the last of it out of your home. An emergency supply makes emergencies."],
      ["medicine", "Before bed, move {kit} out of reach, and leave plain gum or mints in that spot."],
      ["", "Tell the people who are helping that it is tomorrow, and read your reasons once more."],
    ],
  },
  {
    key: "firstDays",
    title: "The first three days",
    days: [0, 2],
    lines: [
      ["soonAfterWaking", "You are used to nicotine soon after waking, so get up and into the shower straight away."],
      ["lowStart", "Your usual moments will ask the most. When one comes, move, drink water, or open Panic."],
      ["!lowStart", "This is usually the peak. Take one craving at a time: move, drink water, or open Panic."],
      ["risky !longRisky !night", "Be somewhere different, or with someone, {risky}."],
      ["risky longRisky|night", "Take the time {risky} an hour at a time, with something planned for each."],
      ["night", "If you work nights, try to book these days off, or ask for easier tasks."],
      ["", "Eat regularly, skip alcohol, and ask little else of yourself."],
    ],
  },
  {
    key: "firstWeek",
    title: "The first week",
    days: [3, 7],
    lines: [
      [
        "",
        "Cravings start to thin out, but the first eight days are when going back is likeliest. Keep your if-then plans going.",
      ],
      [
        "cigarette",
        "If you drink coffee or cola, have about half as much. Without smoke, caffeine can leave you jittery.",
      ],
      ["vape", "If a friend offers you their vape, say no. One puff of theirs is the same nicotine."],
      ["heated", "Stay away from where you bought sticks, and say no to a friend’s device."],
      ["lip", "Stand-ins under the lip are fine for now. Leave them out for a little longer each day."],
      ["medicine", "Use as much plain gum or as many mints as you need to get through."],
      ["", "Mark day seven with something that you will remember."],
    ],
  },
  {
    key: "slip",
    title: "After a slip",
    lines: [
      ["", "Log it. Slips are common, and one takes away nothing that you have done."],
      ["!medicine", "Get rid of the rest straight away, and carry on from this hour."],
      [
        "medicine",
        "Put the pack away again, and carry on from this hour. If it kept you from smoking, it did its job.",
      ],
      ["", "Work out what set it off, and write an if-then plan for next time."],
    ],
  },
];
