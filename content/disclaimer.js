export const DISCLAIMER =
  "This is a habit tool, not medical advice. It does not diagnose or treat anything. For questions about your health or medicines, ask a doctor or pharmacist.";
