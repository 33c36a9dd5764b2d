/** The zero step's guide. `days` counts from the quit date, and every line that fits is shown. */
export const QUIT_GUIDE = [
  {
    key: "before",
    title: "The day before",
    days: [-1, -1],
    lines: [
      ["", "Keep to your limit. A last binge only makes the drop steeper."],
      ["!medicine", "Before bed, get the last of it out of your home. An emergency supply makes emergencies."],
      ["medicine", "Before bed, move the {many} out of reach and put plain ones in their place."],
      ["", "Tell your people that it is tomorrow, and read your reasons once more."],
    ],
  },
  {
    key: "firstDays",
    title: "The first three days",
    days: [0, 2],
    lines: [
      ["soonAfterWaking", "Get up and into the shower straight away. Waking is when you are used to having it."],
      ["", "This is usually the peak. Take one craving at a time: move, drink water, or open Panic."],
      ["risky", "Be somewhere different, or with someone, {risky}."],
      ["night", "If you can, let these days fall when you don’t have to be up all night."],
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
      ["cigarette", "Keep coffee and cola to about half. Without smoke, caffeine can leave you jittery."],
      ["vape", "Say no to a puff of a friend’s. It is the same nicotine."],
      ["heated", "Walk past the shop. A new device is the expensive way to have just one."],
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
      ["medicine", "Put the pack away again, and carry on from this hour. A {use} is always better than a cigarette."],
      ["", "Name what set it off, and write an if-then plan for next time."],
    ],
  },
];
