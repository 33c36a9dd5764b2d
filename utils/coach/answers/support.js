import { REPLIES } from "../../../content/coach/replies.js";
import { riskyBlocks } from "../../time/riskyBlocks.js";
import { hoursOf, listed, say } from "../wording.js";
import { standing } from "./figures.js";
import { next } from "./plan.js";

const reason = ({ profile }) => profile?.motivation && `You told me why you are doing this: “${profile.motivation}”`;

export const craving = (situation) => say(REPLIES.craving, reason(situation));
export const slip = (situation) => say(REPLIES.slip, standing(situation), REPLIES.afterSlip);
export const win = (situation) => say(REPLIES.win, standing(situation));
export const struggling = (situation) => say(REPLIES.struggling, reason(situation));
export const motivation = (situation) => say(standing(situation), reason(situation));
export const greeting = (situation) => say("Hello.", standing(situation), "What's on your mind?");
export const risky = ({ profile }) =>
  profile.riskyHours.length > 0
    ? `Your risky hours are ${listed(riskyBlocks(profile.riskyHours).map(hoursOf))}. Decide beforehand what you will do instead.`
    : "You haven't marked any risky hours. You can add them in Settings.";
export const prepare = next;
export const expect = next;
export const tip = craving;
