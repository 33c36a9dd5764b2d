import nodemailer from "nodemailer";
import { CODE_MINUTES } from "../../constants/api.js";

const PATIENCE_MS = 10000;

/** `sendCode(email, code)`. With no mail server, the code is printed for whoever runs this one. */
export function codeSender({ url, from }) {
  if (!url) return async (email, code) => console.log(`Sign-in code for ${email}: ${code}`);
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return (email, code) =>
    transport.sendMail({
      from,
      to: { address: email },
      subject: "Your sign-in code",
      text: [
        `Your code for Nicotine Quit Planner is ${code}`,
        `It works once, within ${CODE_MINUTES} minutes.`,
        "If you did not ask for it, you can ignore this email.",
      ].join("\n\n"),
    });
}
