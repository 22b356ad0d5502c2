import type { PasswordFormProps } from './PasswordForm';

/** Tells a password manager which fields belong together, and to whom. The fields handle Enter themselves. */
export function PasswordForm({ username, children }: PasswordFormProps) {
  return (
    <form noValidate onSubmit={(event) => event.preventDefault()}>
      {username ? <input hidden readOnly autoComplete="username" value={username} /> : null}
      {children}
    </form>
  );
}
