.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 360px;
  gap: 20px;
  align-items: start;
}

.phone {
  position: sticky;
  top: 20px;
  display: flex;
  flex-direction: column;
  width: 360px;
  max-width: 100%;
  height: min(716px, 100vh - 110px);
  overflow: hidden;
  border-radius: 32px;
  outline: 1px solid var(--outline);
  background: var(--background);
  color: var(--foreground);
  color-scheme: dark;
}

@media (max-width: 1100px) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }
  .phone {
    position: static;
    justify-self: center;
  }
}

.header {
  padding: 24px 16px 12px;
  border-bottom: 2px solid var(--outline);
}

.body {
  flex: 1;
  padding: 14px 16px;
  overflow-y: auto;
}

.option,
.solution {
  margin-top: 10px;
  padding: 10px 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--cardBackground);
}

.option {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  gap: 10px;
  align-items: center;
  min-height: 52px;
}

.option[data-correct='true'] {
  border-color: var(--success);
  background: color-mix(in srgb, var(--success) 10%, var(--cardBackground));
}

.letter {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--insetBackground);
  color: var(--foregroundSecondary);
  font-size: 13px;
  font-weight: 700;
}

.caption {
  color: var(--primaryForeground);
  font-size: 12px;
  font-weight: 600;
  text-transform: uppercase;
}

.footer {
  padding: 12px 16px 18px;
  border-top: 1px solid var(--outline);
  background: var(--cardBackground);
  color: var(--foregroundSecondary);
  font-size: 12px;
  text-align: center;
}
