@tailwind base;

:focus-visible,
.focus-ring-within:has(:focus-visible) {
  outline: 2px solid rgb(var(--color-brand));
  outline-offset: -2px;
}

@tailwind components;
@tailwind utilities;
