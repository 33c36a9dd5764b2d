import { existsSync } from "node:fs";
import { resolve } from "node:path";
import fastifyStatic from "@fastify/static";

// Expo puts a hash of the content in the name of each bundle and asset.
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const NOT_A_SCREEN = /^\/(auth|sync|export|assets|_expo)(\/|$)|\.\w+$/;

/** The built web app. Its screens have addresses of their own, which all load the same page. */
export async function webRoutes(app, { settings }) {
  await app.register(fastifyStatic, {
    root: resolve(settings.webDir),
    // `npm start` serves no web build, and has no need of one.
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader("cache-control", HASHED_FILE.test(file) ? "public, max-age=31536000, immutable" : "no-cache"),
  });

  app.setNotFoundHandler((request, reply) => {
    const [path] = request.url.split("?");
    if (!["GET", "HEAD"].includes(request.method) || NOT_A_SCREEN.test(path)) {
      return reply.code(404).send({ error: "There is nothing at this address." });
    }
    if (existsSync(resolve(settings.webDir, "index.html"))) return reply.sendFile("index.html");
    return reply.code(404).send({ error: "The web app has not been built. Run: npm run build:web" });
  });
}
