// The far end of test/standInProcess.js.
import { startStandIn } from "./standIn.js";

const standIn = await startStandIn(JSON.parse(process.argv[2]));

process.on("message", ({ call, argument }) => process.send({ result: standIn[call](argument) }));
process.on("disconnect", () => process.exit());
process.send({ result: standIn.url });
