// Only a browser needs a form around a password.
export function PasswordForm({ children }) {
  return children;
}
