/** What the four fixed points of a plan are about. The first that fits is used, and `action` leads the step's list. */
export const LANDMARK_THEMES = {
  "short-plan": {
    when: "baseline beforeZero",
    title: "One step, then zero",
    text: "There is no smaller number to move to, so these {days} days are your run-up. Find out what the {use} does for you, and try something else in its place at least once.",
    action: "Pick one day of this step to go without, and note the moment that you miss it most.",
  },
  "watch-light": {
    when: "baseline lowStart",
    title: "Find what each one is for",
    text: "With so few, each {use} is probably tied to a moment: a person, a place, the end of something. Cut nothing yet. Log them, and see which moments they are.",
    action: "For three days, jot down where you were and who with for each {use}.",
  },
  "watch-cigarette": {
    when: "baseline cigarette",
    title: "Watch before you cut",
    text: "Smoke as you normally would, and log each one as you light it. Some you will really want and some will just happen. The ones that just happen go first.",
    action: "Put a note in the pack that says “log it”, so the tap comes before the lighter.",
  },
  "watch-heated": {
    when: "baseline heated",
    title: "Watch before you cut",
    text: "Sticks are quick and fit in almost anywhere, so they add up unnoticed. Change nothing yet. Log each one, and notice how often a second follows the first.",
    action: "Tap Log while the device warms up. The wait is your reminder.",
  },
  "watch-puff": {
    when: "baseline puff",
    title: "Find your real number",
    text: "A vape has no natural end, so a daily puff count is usually a guess. Vape as usual and count as you go. Knowing when the puffs happen matters as much as the total.",
    action: "Count the puffs each time you pick up the vape, and log them before you put it down.",
  },
  "watch-pod": {
    when: "baseline pod",
    title: "Learn to read the pod",
    text: "Your plan moves in quarters of a pod, so first find out how long a quarter lasts you. Vape as usual, and log each one as the liquid passes it.",
    action: "Mark three lines on the side of a pod with a fine pen, to split it into quarters.",
  },
  "watch-disposable": {
    when: "baseline disposable",
    title: "Find out what a quarter is",
    text: "A disposable hides how much is left, so you need a gauge of your own. Vape as usual, and count how many breaks one gives you from new to empty. Divide by four, and you know when to log a quarter.",
    action: "Stick a strip of tape on a new device, and make a mark on it for every vape break.",
  },
  "watch-lip": {
    when: "baseline lip",
    title: "Notice the ones you don’t notice",
    text: "Nobody has to step outside for a {use}, so one can follow another all day. Cut nothing yet. Log each as it goes in, and see how much of the day your lip is empty.",
    action: "Put a sticker on the lid of the tin as a cue to log before you open it.",
  },
  "watch-medicine": {
    when: "baseline medicine",
    title: "Sort need from habit",
    text: "Some {many} answer a craving, and some just give your mouth something to do. Cut nothing yet. Log each one and notice which kind it was.",
    action: "For two days, mark each {use} N for need or H for habit on a scrap of paper.",
  },

  "first-light": {
    when: "firstCut lowStart",
    title: "Give up one moment",
    text: "On a small number you can’t trim unnoticed: a whole moment of the day goes. Choose it yourself, ahead of time, and leave the others as they are.",
    action: "Name the {use} that you would miss least, and decide what you will do at that moment instead.",
  },
  "first-cigarette": {
    when: "firstCut cigarette",
    title: "Start with the ones that just happen",
    text: "Leave the cigarettes that matter most alone for now. Take the cut from those you light while waiting, scrolling or because someone else did.",
    action: "Look through your Day log and pick the {drop} a day that you would miss least.",
  },
  "first-heated": {
    when: "firstCut heated",
    title: "One stick at a sitting",
    text: "The easiest stick to lose is the one straight after another. When the device buzzes to say that it has finished, so have you.",
    action: "Make it a rule that the device goes back in its case after every stick.",
  },
  "first-puff": {
    when: "firstCut puff",
    title: "Turn grazing into sessions",
    text: "Most spare puffs happen because the vape is already in your hand. Give vaping a start and an end: up to {session} puffs, then it goes away.",
    action: "Choose a home for the vape that you have to stand up to reach, and return it after every session.",
  },
  "first-metered": {
    when: "firstCut metered",
    title: "Make each quarter last",
    text: "A whole day’s allowance is hard to judge, and it tends to run out early. Think only about the quarter that you are on, and make it last until the next is due.",
    action: "Check how long each quarter has to last, and set a quiet alarm for the end of the first.",
  },
  "first-lip": {
    when: "firstCut lip",
    title: "Put a pause between them",
    text: "The easiest {use} to lose is the one that goes in as the last comes out. Leave your lip empty for a while each time, and the cut mostly makes itself.",
    action: "Each time a {use} comes out, drink a glass of water and put the tin out of sight.",
  },
  "first-gum": {
    when: "firstCut gum",
    title: "Keep the chewing, lose the nicotine",
    text: "You don’t have to give up chewing. Where a piece is only habit, ordinary gum can do the same job, so the cut comes from there.",
    action: "Buy sugar-free gum in a flavour that you like, to stand in for {drop} a day.",
  },
  "first-lozenge": {
    when: "firstCut lozenge",
    title: "Let a mint take the easy ones",
    text: "Some lozenges are only there because your mouth expects something. A plain mint can take those, while the ones that you rely on stay for now.",
    action: "Buy sugar-free mints of about the same size, to stand in for {drop} a day.",
  },

  "last-metered": {
    when: "last metered",
    title: "Rehearse life without it",
    text: "There is too little now to vape all day, and that is useful. Keep it to a few short breaks, and treat the long stretches between them as practice for zero.",
    action: "Choose one half-day in this step, and spend it out, with the vape left at home.",
  },
  "last-single": {
    when: "last single",
    title: "Make the last one ordinary",
    text: "One a day can turn into the treat that the whole day leads up to, which makes it harder to leave. Have it at a dull time, on its own, or not at all.",
    action: "Move your one {use} away from its favourite moment, to a different time each day.",
  },
  last: {
    when: "last",
    title: "Rehearse for zero",
    text: "You already go for long stretches without. Use these {days} days as a dress rehearsal, so that nothing on quit day is happening for the first time.",
    action: "Choose one half-day in this step to go without, and note what got you through it.",
  },

  "zero-cigarette": {
    when: "zero cigarette",
    title: "Not even one",
    text: "There is nothing left to count or to save for later. The first three days ask the most of you, so keep them simple, busy and away from smoke.",
    action: "The night before, soak any cigarettes that are left and bin them with the lighters and ashtrays.",
  },
  "zero-heated": {
    when: "zero heated",
    title: "Nothing left to charge",
    text: "No sticks, and no cigarettes in their place. The first three days ask the most of you, so keep them simple and have something else to hold.",
    action: "The night before, bin the last sticks and get the device and its charger out of your home.",
  },
  "zero-vape": {
    when: "zero vape",
    title: "Leave home without it",
    text: "No puffs, including from someone else’s. Your hand will go looking for the vape long after the urge has eased, so give it something else to find.",
    action: "The day before, take every vape that you own to a battery recycling point.",
  },
  "zero-lip": {
    when: "zero lip",
    title: "No tin in your pocket",
    text: "You have been practising an empty lip for longer and longer, and now it stays that way. The first three days ask the most of you, so keep them simple.",
    action: "The night before, empty every tin into an outside bin, the spares too.",
  },
  "zero-medicine": {
    when: "zero medicine",
    title: "The last of the nicotine",
    text: "Plain gum and mints can stay for as long as you like. Only the nicotine goes. If you ever feel close to smoking, a {use} is the better choice, and your plan will still be here.",
    action: "The day before, take the {many} out of your pockets and bag, and put plain mints there.",
  },
};
