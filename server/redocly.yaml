extends:
  - recommended-strict
rules:
  info-license: off
  info-license-strict: off
  # These schemas exist for push validation and for the app's generated types.
  no-unused-components: off
