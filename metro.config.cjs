const { readdirSync } = require("node:fs");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so the start does not pay for screens that are not open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// web/twoPartEntry.js needs the routes' names without their code. The list is compiled in, so it keys the cache.
process.env.EXPO_PUBLIC_ROUTE_FILES = readdirSync(`${__dirname}/app`, { recursive: true })
  .filter((file) => file.endsWith(".js"))
  .map((file) => `./${file.replaceAll("\\", "/")}`)
  .join();
config.cacheVersion += process.env.EXPO_PUBLIC_ROUTE_FILES;

module.exports = config;
