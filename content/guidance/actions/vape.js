export const VAPE_ACTIONS = {
  "puff-counter": [
    "puff baseline",
    "See whether your device counts puffs. If it does, check it against your log before bed.",
  ],
  "puff-quick-add": [
    "puff baseline longSessions",
    "Try the +5 and +10 buttons on Today, so that a whole session takes a tap or two.",
  ],
  "puff-count-aloud": [
    "puff firstCut|early",
    "Count each session’s puffs as you take them, and stop at {session} even if you could go on.",
  ],
  "puff-short": [
    "puff firstCut|early",
    "Time one ordinary puff, and keep them that short. Longer pulls would undo the cut.",
  ],
  "puff-checkpoint": [
    "puff early|halfway !few",
    "Check Today at the middle of your day, and see whether half of your {limit} are left.",
  ],
  "puff-switch-off": ["puff early|halfway", "Switch the device off or lock it at the end of every session."],
  "puff-stop-short": [
    "puff halfway longSessions",
    "End one session a day at half its puffs, and see how you feel ten minutes later.",
  ],
  "puff-no-strays": [
    "puff halfway|late longSessions",
    "Rule out the stray puff between sessions. It starts the gap again, and you hardly notice it.",
  ],
  "puff-one-spot": ["puff late", "Keep any vaping to one dull spot, standing up, without your phone."],
  "puff-last-liquid": ["puff last", "Buy no more liquid unless you run out. At {limit} a day, it goes a long way."],
  "puff-liquid-out": [
    "puff zero",
    "Give leftover liquid, in its own bottle, to someone who can take it for safe disposal.",
  ],

  "pod-one-open": ["pod baseline", "Use one pod at a time, and finish or put away any that are half used."],
  "pod-photo": ["pod baseline", "Photograph the liquid level when you wake and at bedtime, to check your log against."],
  "pod-stop-line": [
    "pod firstCut|early|halfway !overAPack",
    "At the start of each day, mark on the pod where the day’s limit will run out.",
  ],
  "pod-day-box": [
    "pod firstCut|early|halfway overAPack",
    "Set out only the pods that each day’s limit allows, and mark the last one where it has to stop.",
  ],
  "pod-spares": [
    "pod firstCut|early",
    "Keep all other pods at home, in a cupboard that children and pets can’t reach.",
  ],
  "pod-subscription": ["pod early|halfway", "Cancel any repeat order, and buy pods in the smallest pack."],
  "pod-no-top-up": ["pod early|halfway", "Change or refill a pod only when it is empty, so that the marks stay true."],
  "pod-apart": ["pod halfway|late", "Take the pod out of the device between breaks, and keep the two apart."],
  "pod-date": ["pod late|last !overAPack", "Write on each pod the day that it has to last until."],
  "pod-last": ["pod last", "Set aside only the pods that this step allows, and take the rest for recycling."],
  "pod-empties": ["pod zero", "Hunt down the nearly empty pods in pockets and drawers, and get rid of those too."],

  "disp-one-open": ["disposable baseline", "Round up the half-used disposables, and keep just one on the go."],
  "disp-same-model": [
    "disposable baseline",
    "Note your usual size and strength, and stay with it. A bigger device would hide the cut.",
  ],
  "disp-end-time": [
    "disposable firstCut|early|halfway",
    "When you open a device, write on it the day and time that it has to last until.",
  ],
  "disp-buy-one": [
    "disposable firstCut|early !overAPack",
    "Buy one device at a time, however good the multi-buy looks.",
  ],
  "disp-buy-day": [
    "disposable firstCut|early overAPack",
    "Buy a day’s worth at a time, however good the multi-buy looks.",
  ],
  "disp-dull-flavour": [
    "disposable early|halfway",
    "Make your next device a flavour that you don’t much like, at the same strength.",
  ],
  "disp-box": ["disposable early|halfway", "Keep the device in its box between breaks, with a rubber band round it."],
  "disp-route": [
    "disposable halfway|late|last",
    "Find a way home that doesn’t pass the shop where you buy disposables.",
  ],
  "disp-final": ["disposable last", "Work out which device will be your last, and write your quit date on it."],
  "disp-dead-ones": ["disposable zero", "Clear out the dead devices as well. There is always one more puff in them."],

  "vape-hours": [
    "vape baseline",
    "Notice the three places where the vape is most often in your hand, and write them down.",
  ],
  "vape-charger": [
    "vape firstCut|early|halfway !soonAfterWaking",
    "Keep the vape out of the bedroom while you sleep, and any charger too.",
  ],
  "vape-settings": [
    "vape early",
    "Note your strength and any power setting, and leave them alone while the amount comes down.",
  ],
  "vape-pocket": ["vape early|halfway", "Carry the vape in a zipped part of your bag instead of a pocket or sleeve."],
  "vape-outdoors": ["vape halfway", "Vape only where you would be allowed to smoke."],
  "vape-bottle": ["vape halfway|late", "Put a bottle with a straw wherever the vape used to sit."],
  "vape-feeds": ["vape halfway|late", "Mute the vape shops and accounts that turn up in your feeds and inbox."],
  "vape-friends": ["vape late|last", "Ask friends who vape not to pass you theirs, even if you ask."],
  "vape-backup": ["vape late", "If you keep a backup device, take it for recycling."],
  "vape-confidence": [
    "vape firstCut|early",
    "If you used to smoke, rate out of 10 how sure you are of not going back. If it is under 7, take the gentle pace.",
  ],
  "vape-hands": ["vape zero", "Put something of the same size, such as a pen or lip balm, in the vape’s usual pocket."],
  "vape-pharmacist": [
    "vape last",
    "Tell a pharmacist your quit date, and ask what could help. Say so if you used to smoke.",
  ],

  "vape-travel": ["vape early", "Put the vape in the boot or the bottom of your bag before you travel."],
  "vape-bathroom": ["vape early", "Leave the vape behind on small trips, such as to the kitchen or the bathroom."],
  "vape-no-lanyard": ["vape early", "Get rid of any lanyard, stand or holder that keeps the vape on show."],
  "vape-water-first": [
    "vape early|halfway",
    "When you want to vape, drink some water first. A dry mouth can pass for an urge.",
  ],
  "vape-flavour": [
    "vape early|halfway|late",
    "Find a gum or a tea close to your usual flavour, for when it is the taste that you want.",
  ],
  "vape-empty-breath": [
    "vape halfway|late",
    "Try a slow breath in through pursed lips, as if you were vaping, and a long one out.",
  ],
  "vape-night-out": ["vape halfway|late", "Next time you go out, ask a friend to carry the vape for you."],
  "vape-lock-away": ["vape late", "Find a box with a lid for the vape, and keep it on a high shelf between breaks."],
  "vape-honest-look": [
    "vape late",
    "The next time that you vape anyway, give it your full attention, and note what it was really like.",
  ],
  "vape-loyalty": ["vape late", "Delete your saved card and loyalty account at the shop that you buy from."],
};
