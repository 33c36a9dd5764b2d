export const SAFETY_SPELLING = {
  keyWords: `chest pain pains hurts hurting tight tightness pressure heart attack breathe breathing breath breathless
    wheezing choking collapsed fainted unconscious unresponsive seizure seizures convulsing stroke slurred numb drooping
    confused allergic reaction anaphylaxis swollen swelling throat tongue coughing blood battery exploded ambulance
    suicide suicidal kill killing myself die dead dying alive life living harm harming overdose overdosed unalive disappear
    toddler baby child daughter swallowed swallow chewed drank liquid juice nicotine pouch pouches cigarette cigarettes
    lozenge lozenges vape vaping poison poisoning poisoned vomiting vomited dizzy dizziness nauseous sweating mouth eyes
    dog puppy kitten pregnant pregnancy breastfeeding palpitations racing diabetes diabetic ulcer ulcers epilepsy
    epileptic depressed depression hopeless bleeding hypertension arrhythmia asthma medication medications medicine
    prescription clozapine olanzapine theophylline warfarin insulin antidepressants antipsychotic sertraline
    varenicline bupropion champix chantix`,
  lookalikes: `doing drying hear heard heat hearty drink drunk drawn drain hours hunts huts selling sailing spelling smelling
    sealing month moth moths sitting setting swearing seating sweeting paris pants plans paint plain pins pairs paints
    pans pints pines prison potion piston shallow strike stoke hearing bloody blond bloom brood punch porch pooch loving
    liking lining hunting threat alien alike chill chili dropping dripping drooling attach homeless explored breast breach
    cheat cheats chess crest chefs depressing confessed relation peaches punches batter thigh tights breeding raging
    raving rating meditation calling cooling checking cooking chucking ceiling seaside pangs chews wheeling overdone
    blending bleeping debates mediation spurred breaching stoked racking raking raring dank`,
};
