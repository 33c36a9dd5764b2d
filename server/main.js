import { buildApp } from "./app.js";
import { openDatabase } from "./db/open.js";
import { readSettings } from "./settings.js";

try {
  const settings = readSettings(process.env);
  const app = buildApp({ db: await openDatabase(settings), settings });
  const url = await app.listen({ host: settings.host, port: settings.port });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => app.close());
  console.log(`Nicotine Quit Planner is serving at ${url}`);
} catch (error) {
  console.error(`The server did not start. ${error.message || error.code}`);
  process.exit(1);
}
