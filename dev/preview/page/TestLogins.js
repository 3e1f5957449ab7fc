import { DEMO_PASSWORD, DEMO_USERS } from '../../demo/demoUsers';

export function TestLogins() {
  return (
    <section aria-label="Test logins">
      <h2>Test logins</h2>
      <dl>
        {Object.values(DEMO_USERS).map(({ name, email }) => (
          <div key={email}>
            <dt>{name}</dt>
            <dd>{email}</dd>
          </div>
        ))}
        <dt>Password</dt>
        <dd>{DEMO_PASSWORD}</dd>
      </dl>
    </section>
  );
}
