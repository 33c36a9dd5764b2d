export const loadRoute = require.context("../app", true, /\.js$/);
