/** Xcode and Gradle run `expo export:embed`. A plain export may lack the URL, because it only checks the bundles. */
function checkApiUrl(apiUrl) {
  if (!apiUrl && !process.argv.includes('export:embed')) return;
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`A phone release build requires an https URL in EXPO_PUBLIC_API_URL, received "${apiUrl}"`);
  }
}

/** Makes Metro refuse an iOS or Android release bundle that would call the API without TLS. */
module.exports = function withApiUrlCheck(metroConfig) {
  const { transformer } = metroConfig;

  async function getTransformOptions(entryPoints, options, getDependencies) {
    if (!options.dev && options.platform !== 'web') checkApiUrl(process.env.EXPO_PUBLIC_API_URL ?? '');
    return transformer.getTransformOptions(entryPoints, options, getDependencies);
  }

  return { ...metroConfig, transformer: { ...transformer, getTransformOptions } };
};
