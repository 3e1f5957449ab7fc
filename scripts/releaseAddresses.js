// CommonJS, because metro.config.js loads this module without a transpiler.

function assertHttpsUrl(variableName, value) {
  if (!/^https:\/\/\S+$/i.test(value) || !URL.canParse(value)) {
    throw new Error(
      `${variableName} must be an https:// URL in a release build; received "${value}". See docs/building.md.`,
    );
  }
}

/** Throws unless `environment` holds an HTTPS API address and, if it has one, an HTTPS help address. */
function assertReleaseAddresses(environment) {
  assertHttpsUrl('EXPO_PUBLIC_API_URL', environment.EXPO_PUBLIC_API_URL?.trim() ?? '');
  const helpUrl = environment.EXPO_PUBLIC_HELP_URL?.trim();
  if (helpUrl) {
    assertHttpsUrl('EXPO_PUBLIC_HELP_URL', helpUrl);
  }
}

module.exports = { assertReleaseAddresses };
