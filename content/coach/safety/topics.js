import { BODY_CLUES, CRISIS_CLUES } from "./clues.js";
import { CRISIS_SIGNS } from "./crisis.js";
import { EMERGENCY_SIGNS, EMERGENCY_SIGNS_SHARED_WITH_PETS } from "./emergency.js";
import { MEDICINE_SIGNS, PROFESSIONAL_SIGNS } from "./health.js";
import { POISON_SIGNS, POISON_SIGNS_SHARED_WITH_PETS, VET_SIGNS } from "./poisoning.js";

/**
 * The fixed replies, most urgent first. Numbers differ from country to country, so none is printed.
 * A `line` ends an ordinary answer when there are `clues`, but too few for the fixed reply.
 */
export const SAFETY_TOPICS = [
  {
    topic: "emergency",
    text: "This could be an emergency. Please contact emergency services now on your local emergency number, or ask someone near you to call. Don’t wait to see whether it passes, and don’t drive yourself. If it is over or happened a while ago, still speak to a health professional today. I can’t judge symptoms, and your plan can wait.",
    signs: EMERGENCY_SIGNS,
    signsSharedWithPets: EMERGENCY_SIGNS_SHARED_WITH_PETS,
  },
  {
    topic: "crisis",
    text: "I’m so sorry that things are this hard, and I’m glad you said it. If suicide or self-harm is on your mind, please call or text a crisis line in your country now, or talk to a health professional. If anyone is in danger or already hurt, contact emergency services on your local emergency number. Ask someone you trust to stay with you. You matter far more than any plan.",
    signs: CRISIS_SIGNS,
    clues: CRISIS_CLUES,
    line: "If things feel heavier than the nicotine, please tell someone you trust or a crisis line, or contact emergency services if you are not safe.",
  },
  {
    topic: "poison",
    text: "Please call your local poison line now, even if there are no symptoms yet. Nicotine can poison through the mouth, skin or eyes, and a very small amount is dangerous for a child. Stop any use, keep the packet to hand, and don’t make anyone vomit. If they are hard to wake, having a fit or struggling to breathe, or you can’t reach the line, contact emergency services on your local emergency number. For an animal, call a vet.",
    signs: POISON_SIGNS,
    signsSharedWithPets: POISON_SIGNS_SHARED_WITH_PETS,
  },
  {
    topic: "vet",
    text: "Please call a vet now, or an out-of-hours vet if yours is closed, even if your pet seems fine. Nicotine in any form can poison animals, and so can the sweetener in some gum. Keep the packet to hand, and don’t try to make them vomit. If a person is unwell too, call your local poison line or emergency services.",
    signs: VET_SIGNS,
  },
  {
    topic: "professional",
    text: "That is one for a health professional, because the right way to cut down can depend on your health, your mood, your age or a pregnancy, and I can’t assess any of them. Please speak to a doctor, nurse, midwife, dentist or pharmacist soon, and tell them what you use and how much. If anything is severe, sudden or getting worse, contact emergency services on your local emergency number.",
    signs: PROFESSIONAL_SIGNS,
    clues: BODY_CLUES,
    line: "If something in your body feels wrong, please ask a health professional, or contact emergency services if it is sudden or severe.",
  },
  {
    topic: "medicines",
    text: "Please ask your prescriber, a pharmacist or another health professional about this, and tell them that you are cutting down. Smoking less or stopping can change how strongly some medicines act, so they may want to check yours. Don’t start, stop or change a medicine on your own. If you feel unwell or unusually drowsy, get medical help straight away.",
    signs: MEDICINE_SIGNS,
  },
];
