.sign-in {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--l);
  min-height: 100vh;
  padding: var(--m);
  background: linear-gradient(
    160deg,
    var(--blush),
    var(--page),
    var(--lavender)
  );
  .card {
    width: min(100%, 440px);
    padding: var(--xl);
  }
  h1 {
    margin-top: var(--m);
  }
  .button {
    flex: 1;
    min-height: 52px;
  }
}
