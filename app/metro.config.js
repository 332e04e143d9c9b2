const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Compiled modules hold absolute paths and the server's address, so each checkout, and each address, has a cache of its own.
config.cacheStores = ({ FileStore }) => [new FileStore({ root: join(__dirname, '../.cache/metro') })];
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
