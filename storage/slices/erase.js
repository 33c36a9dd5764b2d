import { createAction } from "@reduxjs/toolkit";

/** Returns every stored slice to a new install's state. */
export const everythingErased = createAction("device/everythingErased");
