.sign-in {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: var(--space-md);
}

.sign-in form {
  display: grid;
  gap: var(--space-md);
  width: min(100%, 25rem);
  padding: var(--space-xl);
  border-radius: var(--radius-lg);
  box-shadow: var(--elevation-card);
}

.sign-in h1 {
  margin-top: var(--space-xs);
}
