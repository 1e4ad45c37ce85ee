@tailwind base;

:focus-visible,
.focus-ring-within:has(:focus-visible) {
  outline: 2px solid rgb(var(--color-brand));
  outline-offset: -2px;
}

input::placeholder,
textarea::placeholder {
  color: rgb(var(--color-muted));
}

@tailwind components;
@tailwind utilities;
