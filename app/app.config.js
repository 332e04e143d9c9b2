const server = process.env.EXPO_PUBLIC_API_URL;

// iOS offers a passkey only to an app that names the passkey's domain.
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, associatedDomains: server ? [`webcredentials:${new URL(server).hostname}`] : [] },
});
