if (__DEV__) require("expo-router/entry");
else require("./web/twoPartEntry");
