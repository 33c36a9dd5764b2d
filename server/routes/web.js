import { existsSync } from "node:fs";
import { resolve } from "node:path";
import fastifyStatic from "@fastify/static";

// Expo puts a hash of the content in the name of each bundle and asset.
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const NOT_A_SCREEN = /^\/(auth|sync|export|assets|_expo)(\/|$)|\.\w+$/;

const cachingOf = (file) => (HASHED_FILE.test(file) ? "public, max-age=31536000, immutable" : "no-cache");

/** The built web app, if there is one. Its screens have addresses of their own, which all load the same page. */
export async function webRoutes(app, { settings }) {
  const root = resolve(settings.webDir);
  const built = existsSync(resolve(root, "index.html"));
  const setHeaders = (response, file) => response.setHeader("cache-control", cachingOf(file));
  if (built) await app.register(fastifyStatic, { root, cacheControl: false, setHeaders });

  app.setNotFoundHandler((request, reply) => {
    const [path] = request.url.split("?");
    if (!["GET", "HEAD"].includes(request.method) || NOT_A_SCREEN.test(path)) {
      return reply.code(404).send({ error: "There is nothing at this address." });
    }
    if (built) return reply.sendFile("index.html");
    return reply.code(404).send({ error: "There is no web app here. Run npm run build:web, then restart the server." });
  });
}
