import { PRIVACY, TERMS } from "../../content/legal.js";

const element = (tag, text) => `<${tag}>${text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`)}</${tag}>`;

const sectionOf = ({ heading, paragraphs }) =>
  [element("h2", heading), ...paragraphs.map((paragraph) => element("p", paragraph))].join("\n");

const pageOf = ({ title, sections }) => `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
${element("title", `${title} · Nicotine Quit Planner`)}
<style>
  body { font: 1rem/1.5 system-ui, sans-serif; max-width: 42rem; margin: 0 auto; padding: 1.25rem; }
  h2 { font-size: 1.1rem; margin: 2rem 0 0; }
</style>
<main>
${element("h1", title)}
${sections.map(sectionOf).join("\n")}
</main>
</html>
`;

export async function legalRoutes(app) {
  for (const [name, document] of Object.entries({ privacy: PRIVACY, terms: TERMS })) {
    const page = pageOf(document);
    app.get(`/legal/${name}`, async (_request, reply) => reply.type("text/html; charset=utf-8").send(page));
  }
}
