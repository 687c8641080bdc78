const { createMetroConfig } = require("../scripts/createMetroConfig");

// An export inlines the server's port into the cached modules, and Metro's cache key does not cover it.
module.exports = { ...createMetroConfig(__dirname), cacheVersion: process.env.EXPO_PUBLIC_SERVER_PORT ?? "8000" };
