module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  // Keeps unused Paper components out of the web app's first part. On a phone it would bundle Paper twice, because
  // the dropdown would still get Paper's source, whose Portal cannot see this copy's provider.
  plugins: api.caller((caller) => caller?.platform === "web") ? ["react-native-paper/babel"] : [],
});
