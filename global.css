@tailwind base;
@tailwind components;
@tailwind utilities;

/* On phones nothing shrinks unless it is told to. */
svg {
  flex-shrink: 0;
}
