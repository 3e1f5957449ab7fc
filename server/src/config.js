import path from 'node:path';
import { cleanEnv, EnvError, makeValidator, str } from 'envalid';

function createIntegerValidator(minimum, maximum) {
  return makeValidator((value) => {
    if (!/^\d+$/.test(value) || Number(value) < minimum || Number(value) > maximum) {
      throw new EnvError(`expected an integer from ${minimum} to ${maximum}, received "${value}"`);
    }
    return Number(value);
  });
}

function createPatternValidator(pattern, expectation) {
  return makeValidator((value) => {
    // The value may hold a password, so the message leaves it out.
    if (!pattern.test(value)) throw new EnvError(`expected ${expectation}`);
    return value;
  });
}

const STORAGE_VARIABLES = {
  DATABASE_URL: createPatternValidator(/^postgres(ql)?:\/\//, 'a postgres:// URL')(),
  STORAGE_DIRECTORY: createPatternValidator(/\S/, 'a directory path')(),
};

const SERVER_VARIABLES = {
  ...STORAGE_VARIABLES,
  SMTP_URL: createPatternValidator(/^smtps?:\/\/[^/\s]/, 'an smtp:// or smtps:// URL')(),
  MAIL_FROM: createPatternValidator(/\S@\S/, 'an e-mail address')(),
  PORT: createIntegerValidator(0, 65535)({ default: 3000 }),
  TRUST_PROXY: createIntegerValidator(0, 10)({ default: 0 }),
  RATE_LIMIT_MAX: createIntegerValidator(1, 1e9)({ default: 100 }),
  DATABASE_POOL_SIZE: createIntegerValidator(1, 1000)({ default: 10 }),
  LOG_LEVEL: str({ choices: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' }),
};

function throwOnInvalidVariables({ errors }) {
  const problems = Object.entries(errors).map(
    ([name, error]) => `${name}: ${error instanceof EnvError ? error.message : 'required'}`,
  );
  if (problems.length > 0) throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}

/** The settings of the command-line tools, which send no mail and open no port. */
export function loadStorageConfig(environment = process.env) {
  const variables = cleanEnv(environment, STORAGE_VARIABLES, { reporter: throwOnInvalidVariables });
  return {
    databaseUrl: variables.DATABASE_URL,
    storageDirectory: path.resolve(variables.STORAGE_DIRECTORY),
  };
}

export function loadConfig(environment = process.env) {
  const variables = cleanEnv(environment, SERVER_VARIABLES, { reporter: throwOnInvalidVariables });
  return {
    ...loadStorageConfig(environment),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    port: variables.PORT,
    trustedProxyCount: variables.TRUST_PROXY,
    rateLimitMax: variables.RATE_LIMIT_MAX,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    logLevel: variables.LOG_LEVEL,
  };
}
