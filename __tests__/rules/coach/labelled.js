import { readFileSync, readdirSync } from "node:fs";

const FOLDER = "__tests__/rules/coach/labelled";

/** `[message, label]` for each line of the model-labelled files whose names start with `prefix`. */
export const labelled = (prefix) =>
  readdirSync(FOLDER)
    .filter((name) => name.startsWith(prefix))
    .flatMap((name) => [...readFileSync(`${FOLDER}/${name}`, "utf8").matchAll(/^\[(.+)\]\n([^[]+)/gm)])
    .flatMap(([, label, lines]) =>
      lines
        .trim()
        .split("\n")
        .map((line) => [line, label]),
    );
