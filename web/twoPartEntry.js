// A browser downloads and parses all that it is given before it starts, so the web export comes in two parts: what
// Today and Welcome need, then everything else. Splitting by route would load whatever any two routes share up front.
import "../storage/device/keyValue"; // First, so that the database opens while the rest is still running.
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { laterRoute, preloadLaterRoutes } from "./laterRoute";

const firstRoutes = require.context("../app", true, /(_layout|\(tabs\)\/index|welcome)\.js$/);

const routes = (file) => (firstRoutes.keys().includes(file) ? firstRoutes(file) : { default: laterRoute(file) });
routes.keys = () => process.env.EXPO_PUBLIC_ROUTE_FILES.split(",");

registerRootComponent(() => <ExpoRoot context={routes} />);

// At once, so that the whole app is there if the network then drops.
preloadLaterRoutes();
