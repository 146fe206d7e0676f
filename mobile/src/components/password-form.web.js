const OUT_OF_LAYOUT = { display: "contents" };

/** Lets a password manager pair the password with its account: `username`, where no field asks for one. */
export function PasswordForm({ username, children }) {
  // Each field handles Enter itself, and the browser's own submit would reload the page.
  return (
    <form style={OUT_OF_LAYOUT} onSubmit={(event) => event.preventDefault()}>
      {username ? <input hidden readOnly autoComplete="username" value={username} /> : null}
      {children}
    </form>
  );
}
