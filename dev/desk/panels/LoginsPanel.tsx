import { ALL_LOGINS } from '../../logins';

export function LoginsPanel() {
  return (
    <section className="panel" aria-label="Sample logins">
      <h2>Sample logins</h2>
      <ul>
        {ALL_LOGINS.map(({ description, username, password }) => (
          <li key={username}>
            <span>{description}</span>
            <code title="Username">{username}</code>
            <code title="Password">{password}</code>
          </li>
        ))}
      </ul>
    </section>
  );
}
