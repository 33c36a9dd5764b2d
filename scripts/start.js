// `npm start`: Expo and the backend together, both on the local network. Arguments go to `expo start`.
import concurrently from "concurrently";

const HOST = process.env.HOST || "0.0.0.0";
const reach = ["127.0.0.1", "localhost"].includes(HOST) ? "--localhost" : "";

const { result } = concurrently(
  [
    // A quiet log, so that sign-in codes stand out.
    { command: "node server/main.js", env: { HOST, LOG_LEVEL: process.env.LOG_LEVEL || "warn" } },
    { command: `expo start ${reach} {@}` },
  ],
  // Raw mode hands Expo the terminal itself, which its QR code and keyboard commands need.
  {
    raw: true,
    killOthersOn: ["success", "failure"],
    successCondition: "first",
    additionalArguments: process.argv.slice(2),
  },
);

result.catch(() => (process.exitCode = 1));
