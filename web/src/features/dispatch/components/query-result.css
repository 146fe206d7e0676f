.loading-block {
  min-height: 10rem;
  border-radius: var(--radius-md);
  background: var(--colour-wash);
  animation: loading-breathe 0.9s ease-in-out infinite alternate;
}

@keyframes loading-breathe {
  from {
    opacity: 0.3;
  }
}
