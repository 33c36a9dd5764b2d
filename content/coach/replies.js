const CAN_HELP =
  "I can help with today’s limit, your next step, your quit date, your savings, a craving, a slip, your risky hours, and how to prepare or what to expect.";

const CRAVINGS_PASS = "Most cravings rise and fade within a few minutes, whether or not you act on them.";

// No list of phrases catches everything, so whatever is not understood still points to help.
const IF_UNWELL =
  "If you feel unwell or unsafe, please contact a health professional, a crisis line or emergency services.";

/** Replies and parts of replies that need none of the user's figures. */
export const REPLIES = {
  notUnderstood: `Sorry, I did not understand that. ${CAN_HELP} ${IF_UNWELL}`,
  // A statement that is not understood may be a cry for help, so this one has no menu and leads with where to turn.
  notFollowed:
    "I’m not sure that I followed, and it may matter. If you are thinking of harming yourself, please contact a crisis line now, or emergency services if anyone is in danger or very unwell. If nicotine may have reached a child or an animal, or made someone ill, call a poison line or a vet. A pharmacist or doctor can help with health and medicines. If it was about your plan, try me again in a few words.",
  ifUnwell: IF_UNWELL,
  about: `I’m an automatic coach, not a person, and I answer from your own plan and logs. ${CAN_HELP} ${IF_UNWELL}`,
  noPlan:
    "I can’t see a plan for you yet. Once you have answered the questionnaire and it has synced, I can go through your limits, dates and savings.",
  clinical:
    "I can’t advise on doses, strengths or what a symptom means. A pharmacist can, usually without an appointment, so tell them what you use and how much. For anything that worries you or is getting worse, see a doctor.",
  swap: "Don’t make up for a lower count with something stronger, and never swap a smoke-free product for cigarettes: staying longer on a step is far better. A pharmacist can talk through other products. If you do change, set the new one in Settings and you’ll get a fresh staircase.",
  bank: "Each day stands alone, so nothing carries over and nothing is owed. The limit is a ceiling, and whatever you leave unused is a gain that you keep.",
  logging:
    "Tap Log on Today for each use, and Undo if it was a mistake. In the Day log you can change or delete an entry, or choose Add missed, as far as 90 days back. Your totals, gaps and savings follow the change.",
  thanks: "You’re welcome. I’m here at any hour.",
  goodbye: "Take care. I’m here whenever you want me.",
  agreement: "Good. Tell me how it goes, or ask me something else about your plan.",
  cravingsPass: CRAVINGS_PASS,
  craving: `${CRAVINGS_PASS} Tap Panic on Today and let the timer run.`,
  allTicked: "You have ticked off everything on its list, so you are ready.",
  whileItPasses: "Meanwhile, move to another spot, sip some water, and make each breath out longer than the breath in.",
  planAhead:
    "Decide beforehand what you will do instead, and write it as an if-then plan in your step on the Staircase tab.",
  noRiskyHours: "You haven’t marked any risky hours. Add them in Settings and you’ll get an alert before they begin.",
  notADiagnosis: "I can’t tell what is causing yours, so ask a pharmacist or doctor if it is severe or doesn’t ease.",
  stayingFree:
    "Your plan is complete, so what is left is staying at 0. Keep none at home, know what you will say when it is offered, and take most care around alcohol and stress.",
  afterThePlan:
    "Your plan is complete. Cravings tend to come less often from here, though an old cue can still bring one out of the blue. It passes like the others did.",
  slip: "Thank you for telling me. A slip is common and takes away nothing that you have done.",
  afterSlip:
    "Log it if you haven’t, notice what set it off, and pick one thing to do differently when that moment comes again.",
  win: "Well done. Each time you go without, the habit loses a little of its hold.",
  struggling: "This is hard, and finding it hard doesn’t mean that you can’t do it. Aim only at the next hour.",
};
